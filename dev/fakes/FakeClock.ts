import {systemClock} from '../../native/systemClock';
import type {Clock} from '../../services/Clock';

/** The system clock, with a time and a time zone that can be set as on a phone. */
export class FakeClock implements Clock {
  timeShiftMs = 0;
  /** Null uses the host's time zone. */
  utcOffsetMinutes: number | null = null;

  getTimeMs = () => systemClock.getTimeMs() + this.timeShiftMs;
  getMonotonicTimeMs = systemClock.getMonotonicTimeMs;
  getUtcOffsetMinutes = (timeMs: number) =>
    this.utcOffsetMinutes ?? systemClock.getUtcOffsetMinutes(timeMs);
  startTimer = systemClock.startTimer;
}
