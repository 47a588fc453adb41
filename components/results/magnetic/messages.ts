import type {MagneticSession} from '../../../domain/magnetic/magneticSession';
import {formatCount} from '../../../helpers/format';

export const formatUt = (valueUt: number) => valueUt.toFixed(1);

/** "38.2 µT above baseline" */
export const describeDeviation = (magnitudeUt: number, baselineUt: number) =>
  `${formatUt(Math.abs(magnitudeUt - baselineUt))} µT ${magnitudeUt < baselineUt ? 'below' : 'above'} baseline`;

export const messages = {
  baseline: 'Baseline µT',
  peak: 'Peak µT',
  spikes: 'Spikes',
  noValue: '–',
  spikeTitle: 'A magnet or metal was close',
  spikeText:
    'Speakers, chargers, screws and bed frames do this too. Check the spot for a lens.',
  describeDuration: (duration: string) => `Measured for ${duration}`,
  describeThreshold: (thresholdUt: number) =>
    `A spike is a change of more than ${thresholdUt} µT from the baseline.`,
  describeSpikes: ({spikeCount, peakUt, baselineUt}: MagneticSession) =>
    `${formatCount(spikeCount, 'spike')}, up to ${describeDeviation(peakUt, baselineUt)}.`,
};
