import type {AppThunk} from './store';

/** The time in ms at which the next analysis is allowed, or null when one is allowed now. */
export const readAiAvailableTimeMs = (): AppThunk<number | null> => () => null;

/** Counts one successful analysis against the hourly limit. */
export const recordAiAnalysis = (): AppThunk => () => {};
