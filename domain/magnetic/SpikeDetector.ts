/** A spike ends when the deviation stays under one of these fractions of the threshold for its duration. */
const releaseConditions = [
  // Long enough for the field to cross the baseline between a magnet's two poles.
  {thresholdFraction: 0.5, durationMs: 500},
  // Elsewhere in the room the field may never return that close to the baseline.
  {thresholdFraction: 1, durationMs: 3000},
];

export const isSpike = (
  magnitudeUt: number,
  baselineUt: number,
  thresholdUt: number,
): boolean => Math.abs(magnitudeUt - baselineUt) > thresholdUt;

/** Counts spikes with hysteresis, so that one pass over a magnet counts once. */
export class SpikeDetector {
  spikeCount = 0;
  private isLatched = false;
  private releaseTimers = releaseConditions.map(condition => ({
    ...condition,
    endTimeMs: Infinity,
  }));

  constructor(private thresholdUt: number) {}

  addSample(magnitudeUt: number, baselineUt: number, timeMs: number) {
    if (!this.isLatched && isSpike(magnitudeUt, baselineUt, this.thresholdUt)) {
      this.isLatched = true;
      this.spikeCount++;
    }
    for (const timer of this.releaseTimers) {
      const limitUt = timer.thresholdFraction * this.thresholdUt;
      timer.endTimeMs = isSpike(magnitudeUt, baselineUt, limitUt)
        ? Infinity
        : Math.min(timer.endTimeMs, timeMs + timer.durationMs);
      if (timeMs >= timer.endTimeMs) {
        this.isLatched = false;
      }
    }
  }
}
