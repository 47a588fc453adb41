import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {persistStore} from 'redux-persist';
import {settingsSchema} from '../domain/settings';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import type {Services} from '../services/Services';
import {accessSlice, storedAccessSchema} from './access';
import {persistSlice} from './persistSlice';
import {roomChecksSlice} from './roomChecks';
import {createScanRepository, type ScanRepository} from './scanRepository';
import {scansSlice} from './scans';
import {settingsSlice} from './settings';

const createRootReducer = (storage: KeyValueStorage) =>
  combineReducers({
    access: persistSlice(accessSlice, storedAccessSchema, storage),
    settings: persistSlice(settingsSlice, settingsSchema, storage),
    scans: scansSlice.reducer,
    roomChecks: roomChecksSlice.reducer,
  });

type ThunkServices = Services & {scanRepository: ScanRepository};

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;

/** `rehydration` resolves when the persisted slices have been read. */
export const createAppStore = (services: Services) => {
  const extraArgument: ThunkServices = {
    ...services,
    scanRepository: createScanRepository(services),
  };
  const store = configureStore({
    reducer: createRootReducer(services.keyValueStorage),
    // Both checks walk the whole history on every action of a debug build.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = persistStore(store);
  const rehydration = new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  return {store, persistor, rehydration};
};

export type AppStore = ReturnType<typeof createAppStore>['store'];

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
