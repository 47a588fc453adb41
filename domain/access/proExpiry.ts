import type {SubscriptionStatus} from '../../services/Billing';
import {getRemainingMs} from './accessState';
import {DAY_MS} from '../durations';

const UNKNOWN_EXPIRY_ALLOWANCE_MS = 30 * DAY_MS;
const GRACE_PERIOD_ALLOWANCE_MS = DAY_MS;

/** The ISO time until which a status read at `timeMs` grants Pro without another query. */
export const getProExpiry = (
  {active, expiresAt}: SubscriptionStatus,
  timeMs: number,
): string | null => {
  if (!active) {
    return null;
  }
  if (expiresAt === null) {
    return new Date(timeMs + UNKNOWN_EXPIRY_ALLOWANCE_MS).toISOString();
  }
  // In a billing grace period the subscription is active although its expiry has passed.
  return getRemainingMs(expiresAt, timeMs) > 0
    ? expiresAt
    : new Date(timeMs + GRACE_PERIOD_ALLOWANCE_MS).toISOString();
};
