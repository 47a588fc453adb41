import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {object, type InferType} from 'yup';
import {
  accountSchema,
  getAccessState,
  TRIAL_DURATION_MS,
  type AccessState,
  type Account,
} from '../domain/access/accessState';
import {createUuid} from '../domain/createUuid';
import type {AppThunk, RootState} from './store';

export const storedAccessSchema = object({
  account: accountSchema.nullable().defined(),
});

const initialState: InferType<typeof storedAccessSchema> = {account: null};

export const accessSlice = createSlice({
  name: 'access',
  initialState,
  reducers: {
    setAccount: (state, action: PayloadAction<Account>) => {
      state.account = action.payload;
    },
  },
});

export const selectAccount = (state: RootState) => state.access.account;

export const createAccount =
  (): AppThunk =>
  (dispatch, _getState, {clock}) => {
    const timeMs = clock.getTimeMs();
    dispatch(
      accessSlice.actions.setAccount({
        userId: createUuid(),
        createdAt: new Date(timeMs).toISOString(),
        trialEndsAt: new Date(timeMs + TRIAL_DURATION_MS).toISOString(),
      }),
    );
  };

export const readAccessState =
  (): AppThunk<AccessState> =>
  (_dispatch, getState, {clock}) =>
    getAccessState(getState().access, clock.getTimeMs());
