import type {AppThunk} from './store';

export const monitorAccess = (): AppThunk => () => {};
