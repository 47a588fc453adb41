import type {MagneticSession} from './magneticSession';
import {isSpike, SpikeDetector} from './SpikeDetector';

export const HISTORY_DURATION_MS = 10_000;
const CALIBRATION_DURATION_MS = 3000;
/** Keeps a spike on screen long enough to be read, and from flickering at the threshold. */
const SPIKE_HOLD_MS = 400;

export interface Sample {
  timeMs: number;
  magnitudeUt: number;
}

export interface MagneticReading {
  status: 'calibrating' | 'measuring' | 'spiking' | 'noSignal';
  /** From 0 to 1. */
  calibrationFraction: number;
  /** Null during a calibration. */
  baselineUt: number | null;
  /** The last 10 s, oldest first. */
  samples: Sample[];
  /** Null until the first calibration has ended. */
  session: MagneticSession | null;
}

const getMedian = (values: number[]): number => {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middle = (sortedValues.length - 1) / 2;
  const lower = sortedValues[Math.floor(middle)] ?? 0;
  const upper = sortedValues[Math.ceil(middle)] ?? 0;
  return (lower + upper) / 2;
};

/** Turns the field's magnitudes into a baseline, a peak and spikes, in constant memory. */
export class FieldAnalyzer {
  private samples: Sample[] = [];
  private calibrationSamples: Sample[] = [];
  private calibrationFraction = 0;
  private baselineUt: number | null = null;
  /** The reading furthest from its baseline, with that baseline. */
  private peak: Pick<MagneticSession, 'baselineUt' | 'peakUt'> | null = null;
  private spikeHoldEndMs = -Infinity;
  private detector: SpikeDetector;

  constructor(private thresholdUt: number) {
    this.detector = new SpikeDetector(thresholdUt);
  }

  /** Returns whether the sample exceeds the threshold. */
  addSample(sample: Sample): boolean {
    const {timeMs, magnitudeUt} = sample;
    this.samples = this.samples
      .filter(previous => timeMs - previous.timeMs <= HISTORY_DURATION_MS)
      .concat(sample);
    if (this.baselineUt === null) {
      this.calibrate(sample);
      return false;
    }
    this.detector.addSample(magnitudeUt, this.baselineUt, timeMs);
    this.updatePeak(magnitudeUt, this.baselineUt);
    const exceedsThreshold = isSpike(
      magnitudeUt,
      this.baselineUt,
      this.thresholdUt,
    );
    if (exceedsThreshold) {
      this.spikeHoldEndMs = timeMs + SPIKE_HOLD_MS;
    }
    return exceedsThreshold;
  }

  /** Measures a new baseline. Spikes and their peak are findings, so they are kept. */
  recalibrate() {
    this.baselineUt = null;
    this.calibrationSamples = [];
    this.calibrationFraction = 0;
    if (this.detector.spikeCount === 0) {
      this.peak = null;
    }
  }

  getReading(): MagneticReading {
    const {samples, baselineUt, calibrationFraction, peak, thresholdUt} = this;
    const {spikeCount} = this.detector;
    const isSpiking = (samples.at(-1)?.timeMs ?? 0) < this.spikeHoldEndMs;
    const calibratedStatus = isSpiking ? 'spiking' : 'measuring';
    return {
      status: baselineUt === null ? 'calibrating' : calibratedStatus,
      calibrationFraction,
      baselineUt,
      samples,
      session: peak && {...peak, spikeCount, thresholdUt},
    };
  }

  private calibrate(sample: Sample) {
    this.calibrationSamples.push(sample);
    const [firstSample = sample] = this.calibrationSamples;
    const elapsedMs = sample.timeMs - firstSample.timeMs;
    this.calibrationFraction = Math.min(1, elapsedMs / CALIBRATION_DURATION_MS);
    if (this.calibrationFraction === 1) {
      const baselineUt = getMedian(
        this.calibrationSamples.map(({magnitudeUt}) => magnitudeUt),
      );
      this.baselineUt = baselineUt;
      this.updatePeak(baselineUt, baselineUt);
    }
  }

  private updatePeak(magnitudeUt: number, baselineUt: number) {
    const {peak} = this;
    if (
      peak === null ||
      Math.abs(magnitudeUt - baselineUt) >
        Math.abs(peak.peakUt - peak.baselineUt)
    ) {
      this.peak = {baselineUt, peakUt: magnitudeUt};
    }
  }
}
