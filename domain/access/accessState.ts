import {object, string, type InferType} from 'yup';

export const TRIAL_DURATION_MS = 72 * 60 * 60 * 1000;

export const accountSchema = object({
  userId: string().required(),
  createdAt: string().datetime().required(),
  trialEndsAt: string().datetime().required(),
});

export type Account = InferType<typeof accountSchema>;

export type AccessState = 'trial' | 'pass' | 'pro' | 'free';

export const getAccessState = (
  {account}: {account: Account | null},
  timeMs: number,
): AccessState =>
  account !== null && timeMs < Date.parse(account.trialEndsAt)
    ? 'trial'
    : 'free';
