import {MovingAverage} from './MovingAverage';
import {isValidRssi} from './signal';

/** Longer than the 1 to 5 s between the packets of a tracker or a sensor. */
const SIGNAL_TIMEOUT_MS = 10_000;
/** A trend describes the user's latest steps, so it needs a recent packet. */
const TREND_TIMEOUT_MS = 3000;
const TREND_THRESHOLD_DB = 2.5;

export type RssiTrend = 'rising' | 'falling' | 'steady';

export type Signal =
  | {status: 'searching' | 'notFound' | 'lost'}
  | {status: 'receiving'; rssi: number; rssiTrend: RssiTrend};

/** Follows one device's RSSI. The trend is the difference between a fast and a slow average. */
export class SignalTracker {
  private fastAverage = new MovingAverage(1000, 0.35);
  private slowAverage = new MovingAverage(4000, 0.15);
  private lastPacketTimeMs: number | null = null;

  constructor(private startTimeMs: number) {}

  addRssi(rssi: number | null, timeMs: number) {
    if (isValidRssi(rssi)) {
      this.fastAverage.addSample(rssi, timeMs);
      this.slowAverage.addSample(rssi, timeMs);
      this.lastPacketTimeMs = timeMs;
    }
  }

  getSignal(timeMs: number): Signal {
    const ageMs = timeMs - (this.lastPacketTimeMs ?? this.startTimeMs);
    const hasTimedOut = ageMs >= SIGNAL_TIMEOUT_MS;
    if (this.lastPacketTimeMs === null) {
      return {status: hasTimedOut ? 'notFound' : 'searching'};
    }
    if (hasTimedOut) {
      return {status: 'lost'};
    }
    return {
      status: 'receiving',
      rssi: Math.round(this.fastAverage.value),
      rssiTrend: ageMs < TREND_TIMEOUT_MS ? this.getTrend() : 'steady',
    };
  }

  private getTrend(): RssiTrend {
    const changeDb = this.fastAverage.value - this.slowAverage.value;
    if (Math.abs(changeDb) < TREND_THRESHOLD_DB) {
      return 'steady';
    }
    return changeDb > 0 ? 'rising' : 'falling';
  }
}
