import type {AppThunk} from './store';

export const loadRoomChecks = (): AppThunk<Promise<void>> => async () => {};

/** Rejects when the storage fails. */
export const deleteAllRoomChecks =
  (): AppThunk<Promise<void>> => async () => {};
