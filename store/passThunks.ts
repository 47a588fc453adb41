import {createPass, getPassAvailableTimeMs} from '../domain/access/pass';
import type {AdOutcome} from '../services/Ads';
import {accessSlice, readAccessState} from './access';
import type {AppThunk} from './store';

const {setAdShowing, setPass} = accessSlice.actions;

/** Resolves to `refused`, without an ad, while one is showing or no pass is due. */
export const watchAdForPass =
  (): AppThunk<Promise<AdOutcome | 'refused'>> =>
  async (dispatch, getState, {ads, clock}) => {
    const {isAdShowing, lastPassDate} = getState().access;
    if (
      isAdShowing ||
      dispatch(readAccessState()) !== 'free' ||
      getPassAvailableTimeMs(lastPassDate, clock.getTimeMs(), clock) !== null
    ) {
      return 'refused';
    }
    dispatch(setAdShowing(true));
    const outcome = await ads.showRewarded();
    if (outcome === 'earned') {
      dispatch(setPass(createPass(clock.getTimeMs(), clock)));
    }
    dispatch(setAdShowing(false));
    return outcome;
  };
