import type {Unsubscribe} from './Unsubscribe';

export interface Clock {
  /** Milliseconds since the Unix epoch. Jumps when the user sets the time. */
  getTimeMs(): number;
  /** Milliseconds since an arbitrary origin, for measuring durations. */
  getMonotonicTimeMs(): number;
  /** Offset of the phone's current time zone at `timeMs`; positive east of UTC. */
  getUtcOffsetMinutes(timeMs: number): number;
  startTimer(delayMs: number, onTimeout: () => void): Unsubscribe;
}
