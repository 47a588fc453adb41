import {boolean, number, object, string, type InferType} from 'yup';

export const MIN_SPIKE_THRESHOLD_UT = 5;
export const MAX_SPIKE_THRESHOLD_UT = 50;

export const appearances = ['automatic', 'light', 'dark'] as const;

export const settingsSchema = object({
  vibrate: boolean().default(true),
  spikeThresholdUt: number()
    .min(MIN_SPIKE_THRESHOLD_UT)
    .max(MAX_SPIKE_THRESHOLD_UT)
    .default(15),
  appearance: string().oneOf(appearances).default('automatic'),
  /** Whether the user has been told that an AI frame leaves the phone. */
  hasAcceptedUpload: boolean().default(false),
});

export type Settings = InferType<typeof settingsSchema>;
