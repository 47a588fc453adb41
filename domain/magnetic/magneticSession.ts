import {number, object, type InferType} from 'yup';

export const magneticSessionSchema = object({
  baselineUt: number().min(0).required(),
  peakUt: number().min(0).required(),
  spikeCount: number().integer().min(0).required(),
  thresholdUt: number().min(0).required(),
});

export type MagneticSession = InferType<typeof magneticSessionSchema>;
