import {getAccessState} from '../domain/access/accessState';
import {filterLastHour, getAiAvailableTimeMs} from '../domain/access/aiQuota';
import {accessSlice} from './access';
import type {AppThunk} from './store';

/** The time in ms at which the next analysis is allowed, or null when one is allowed now. */
export const readAiAvailableTimeMs =
  (): AppThunk<number | null> =>
  (_dispatch, getState, {clock}) => {
    const {access} = getState();
    const timeMs = clock.getTimeMs();
    return getAccessState(access, timeMs) === 'pro'
      ? null
      : getAiAvailableTimeMs(access.aiAnalysisTimesMs, timeMs);
  };

/** Counts one successful analysis against the hourly limit. */
export const recordAiAnalysis =
  (): AppThunk =>
  (dispatch, getState, {clock}) => {
    const {access} = getState();
    const timeMs = clock.getTimeMs();
    if (getAccessState(access, timeMs) !== 'pro') {
      dispatch(
        accessSlice.actions.setAiAnalysisTimes([
          ...filterLastHour(access.aiAnalysisTimesMs, timeMs),
          timeMs,
        ]),
      );
    }
  };
