import {isRenewalCheckDue} from '../domain/access/accessState';
import {getUpdateDelayMs} from '../domain/access/updateDelay';
import type {Unsubscribe} from '../services/Unsubscribe';
import {accessSlice} from './access';
import type {AppThunk} from './store';
import {
  applySubscriptionStatus,
  refreshSubscription,
} from './subscriptionThunks';

/** Keeps the access state in step with the clock and the store for the life of the process. */
export const monitorAccess =
  (): AppThunk =>
  (dispatch, getState, {appLifecycle, billing, clock}) => {
    let cancelTimer: Unsubscribe | undefined;

    const updateTime = () => {
      const timeMs = clock.getTimeMs();
      dispatch(accessSlice.actions.setUpdateTime(timeMs));
      cancelTimer = clock.startTimer(
        getUpdateDelayMs(getState().access, timeMs),
        handleTimeout,
      );
    };

    const handleTimeout = () => {
      updateTime();
      if (isRenewalCheckDue(getState().access, clock.getTimeMs())) {
        dispatch(refreshSubscription());
      }
    };

    const handleAppState = (isInForeground: boolean) => {
      cancelTimer?.();
      if (isInForeground) {
        updateTime();
        dispatch(refreshSubscription());
      }
    };

    billing.onStatusChange(status => dispatch(applySubscriptionStatus(status)));
    appLifecycle.onChange(handleAppState);
    handleAppState(true);
  };
