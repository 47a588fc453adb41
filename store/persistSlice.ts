import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer, type PersistedState} from 'redux-persist';
import type {AnyObjectSchema, Schema} from 'yup';
import type {KeyValueStorage} from '../services/KeyValueStorage';

const SCHEMA_VERSION = 1;

/** An invalid field falls back to its initial value and affects no other field. */
const keepValidFields = (
  schema: AnyObjectSchema,
  stored: PersistedState,
): PersistedState =>
  stored && {
    ...Object.fromEntries(
      Object.entries(stored).filter(([name, value]) =>
        (schema.fields[name] as Schema | undefined)?.isValidSync(value, {
          strict: true,
        }),
      ),
    ),
    _persist: stored._persist,
  };

/** Persists the fields of a slice that `schema` names, under `persist:<slice name>`. */
export const persistSlice = <State>(
  slice: {name: string; reducer: Reducer<State>},
  schema: AnyObjectSchema,
  storage: KeyValueStorage,
) =>
  persistReducer(
    {
      key: slice.name,
      version: SCHEMA_VERSION,
      storage,
      whitelist: Object.keys(schema.fields),
      migrate: async stored => keepValidFields(schema, stored),
      // By default a read that takes over 5 s is replaced by the initial state, which is then saved.
      timeout: 0,
    },
    slice.reducer,
  );
