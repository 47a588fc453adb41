import type {Clock} from '../services/Clock';
import type {Unsubscribe} from '../services/Unsubscribe';

/** Calls `onTick` repeatedly, at least `intervalMs` apart. `onTick` may cancel the interval. */
export const startInterval = (
  clock: Clock,
  intervalMs: number,
  onTick: () => void,
): Unsubscribe => {
  const runTick = () => {
    cancelTimer = clock.startTimer(intervalMs, runTick);
    onTick();
  };
  let cancelTimer = clock.startTimer(intervalMs, runTick);
  return () => cancelTimer();
};
