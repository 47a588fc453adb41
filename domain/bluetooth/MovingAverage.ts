/** An exponential moving average of samples that arrive at irregular intervals. */
export class MovingAverage {
  value = 0;
  private sampleCount = 0;
  private lastTimeMs = 0;

  /** `maxWeight` keeps one sample from replacing the average after a long interval. */
  constructor(
    private timeConstantMs: number,
    private maxWeight: number,
  ) {}

  addSample(sample: number, timeMs: number) {
    this.sampleCount++;
    const decay =
      1 - Math.exp((this.lastTimeMs - timeMs) / this.timeConstantMs);
    // The first samples form a plain mean, so that the very first one does not dominate.
    const weight = Math.max(
      1 / this.sampleCount,
      Math.min(decay, this.maxWeight),
    );
    this.value += weight * (sample - this.value);
    this.lastTimeMs = timeMs;
  }
}
