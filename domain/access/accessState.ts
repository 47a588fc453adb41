import {boolean, object, string, type InferType} from 'yup';
import {HOUR_MS} from '../durations';

export const TRIAL_DURATION_MS = 72 * HOUR_MS;

export const accountSchema = object({
  userId: string().required(),
  createdAt: string().datetime().required(),
  trialEndsAt: string().datetime().required(),
});

export type Account = InferType<typeof accountSchema>;

export const entitlementSchema = object({
  account: accountSchema.nullable().defined(),
  passEndsAt: string().datetime().nullable().defined(),
  /** The local date, YYYY-MM-DD, on which the last pass was granted. */
  lastPassDate: string().nullable().defined(),
  /** Null without a subscription. */
  proExpiresAt: string().datetime().nullable().defined(),
  /** True once a store query has failed at or after `proExpiresAt`. */
  hasRenewalCheckFailed: boolean().defined(),
});

export type Entitlement = InferType<typeof entitlementSchema>;

export type AccessState = 'trial' | 'pass' | 'pro' | 'free';

/** Zero when `endsAt` is absent or has been reached. */
export const getRemainingMs = (
  endsAt: string | null | undefined,
  timeMs: number,
): number => (endsAt ? Math.max(0, Date.parse(endsAt) - timeMs) : 0);

export const isRenewalCheckDue = (
  {proExpiresAt}: Entitlement,
  timeMs: number,
): boolean =>
  proExpiresAt !== null && getRemainingMs(proExpiresAt, timeMs) === 0;

// Most subscriptions renew, so Pro continues at its expiry until the store query has ended.
const hasPro = (entitlement: Entitlement, timeMs: number): boolean =>
  isRenewalCheckDue(entitlement, timeMs)
    ? !entitlement.hasRenewalCheckFailed
    : entitlement.proExpiresAt !== null;

export const getAccessState = (
  entitlement: Entitlement,
  timeMs: number,
): AccessState => {
  if (hasPro(entitlement, timeMs)) {
    return 'pro';
  }
  if (getRemainingMs(entitlement.account?.trialEndsAt, timeMs) > 0) {
    return 'trial';
  }
  return getRemainingMs(entitlement.passEndsAt, timeMs) > 0 ? 'pass' : 'free';
};
