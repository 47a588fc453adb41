import {HOUR_MS} from '../durations';

const AI_ANALYSES_PER_HOUR = 10;

/** Times after `timeMs` are dropped, so that a clock set back cannot block AI for over an hour. */
export const filterLastHour = (timesMs: number[], timeMs: number): number[] =>
  timesMs.filter(
    analysisTimeMs =>
      analysisTimeMs <= timeMs && timeMs - analysisTimeMs < HOUR_MS,
  );

/** The time in ms at which the next analysis is allowed, or null when one is allowed now. */
export const getAiAvailableTimeMs = (
  analysisTimesMs: number[],
  timeMs: number,
): number | null => {
  const limitingTimeMs = filterLastHour(analysisTimesMs, timeMs).at(
    -AI_ANALYSES_PER_HOUR,
  );
  return limitingTimeMs === undefined ? null : limitingTimeMs + HOUR_MS;
};
