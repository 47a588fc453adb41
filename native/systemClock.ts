import type {Clock} from '../services/Clock';

// A global on Hermes, Node and Chromium that React Native's typings omit.
declare const performance: {now(): number};

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  getUtcOffsetMinutes: timeMs => 0 - new Date(timeMs).getTimezoneOffset(),
  startTimer: (delayMs, onTimeout) => {
    const timer = setTimeout(onTimeout, delayMs);
    return () => clearTimeout(timer);
  },
};
