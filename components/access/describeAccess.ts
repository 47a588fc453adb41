import {
  getAccessState,
  getRemainingMs,
  TRIAL_DURATION_MS,
  type Entitlement,
} from '../../domain/access/accessState';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/durations';
import {formatCount} from '../../helpers/format';
import {messages} from './messages';

const formatTimeLeft = (remainingMs: number): string => {
  if (remainingMs > DAY_MS) {
    return formatCount(Math.ceil(remainingMs / DAY_MS), 'day');
  }
  return remainingMs > HOUR_MS
    ? formatCount(Math.ceil(remainingMs / HOUR_MS), 'hour')
    : `${Math.ceil(remainingMs / MINUTE_MS)} min`;
};

/** The status line of Settings and the paywall. */
export const describeAccess = (
  entitlement: Entitlement,
  timeMs: number,
): {title: string; detail: string} => {
  const {status} = messages;
  const {account, passEndsAt, hasRenewalCheckFailed} = entitlement;
  switch (getAccessState(entitlement, timeMs)) {
    case 'pro':
      return status.pro;
    case 'trial': {
      // A clock that is corrected backwards must not show a fourth day.
      const remainingMs = Math.min(
        TRIAL_DURATION_MS,
        getRemainingMs(account?.trialEndsAt, timeMs),
      );
      const title = status.describeTrial(formatTimeLeft(remainingMs));
      return {title, detail: status.unlocked};
    }
    case 'pass': {
      const remainingMs = getRemainingMs(passEndsAt, timeMs);
      const title = status.describePass(formatTimeLeft(remainingMs));
      return {title, detail: status.unlocked};
    }
    case 'free':
      return hasRenewalCheckFailed ? status.proUnconfirmed : status.free;
  }
};
