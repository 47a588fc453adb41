import {startInterval} from '../../domain/startInterval';
import type {Clock} from '../../services/Clock';
import type {MagneticField, Magnetometer} from '../../services/Magnetometer';

const SAMPLE_INTERVAL_MS = 50;
const EARTH_FIELD_UT = 48;
const ROTATION_PERIOD_MS = 7000;

/** A phone that turns slowly in the Earth's field. */
export class FakeMagnetometer implements Magnetometer {
  isAvailable = true;
  subscriberCount = 0;
  /** What nearby objects add to the magnitude. NaN simulates a sensor without valid samples. */
  getDisturbanceUt = (_elapsedMs: number) => 0;

  constructor(private clock: Clock) {}

  subscribe = (
    onSample: (field: MagneticField) => void,
    onUnavailable: () => void,
  ) => {
    if (!this.isAvailable) {
      return this.clock.startTimer(0, onUnavailable);
    }
    const startTimeMs = this.clock.getMonotonicTimeMs();
    const stopSampling = startInterval(this.clock, SAMPLE_INTERVAL_MS, () =>
      onSample(this.getField(this.clock.getMonotonicTimeMs() - startTimeMs)),
    );
    this.subscriberCount++;
    return () => {
      this.subscriberCount--;
      stopSampling();
    };
  };

  private getField(elapsedMs: number): MagneticField {
    const magnitudeUt = EARTH_FIELD_UT + this.getDisturbanceUt(elapsedMs);
    const angle = (2 * Math.PI * elapsedMs) / ROTATION_PERIOD_MS;
    return {
      x: magnitudeUt * Math.cos(angle),
      y: 0,
      z: magnitudeUt * Math.sin(angle),
    };
  }
}
