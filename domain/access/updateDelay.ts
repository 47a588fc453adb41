import {getRemainingMs, type Entitlement} from './accessState';
import {MINUTE_MS} from '../durations';

/**
 * The delay until the next expiry or the next whole minute, whichever is first.
 * Whole minutes include every local midnight, and keep the delay far below the
 * timer limit of 2^31 ms.
 */
export const getUpdateDelayMs = (
  {account, passEndsAt, proExpiresAt}: Entitlement,
  timeMs: number,
): number =>
  Math.min(
    MINUTE_MS - (timeMs % MINUTE_MS),
    ...[account?.trialEndsAt, passEndsAt, proExpiresAt]
      .map(endsAt => getRemainingMs(endsAt, timeMs))
      .filter(remainingMs => remainingMs > 0),
  );
