import type {Clock} from '../../services/Clock';
import {getLocalTime} from '../localTime';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../durations';

export const PASS_DURATION_MS = HOUR_MS;

type TimeZone = Pick<Clock, 'getUtcOffsetMinutes'>;

const getLocalDate = (timeMs: number, timeZone: TimeZone): string =>
  getLocalTime(timeMs, timeZone.getUtcOffsetMinutes(timeMs)).date;

const getNextDayStartMs = (timeMs: number, timeZone: TimeZone): number => {
  const today = getLocalDate(timeMs, timeZone);
  const getMidnightMs = (offsetTimeMs: number) =>
    Date.parse(today) +
    DAY_MS -
    timeZone.getUtcOffsetMinutes(offsetTimeMs) * MINUTE_MS;
  // A daylight-saving change can alter the offset before midnight, or skip midnight.
  const estimateMs = getMidnightMs(timeMs);
  const correctedMs = getMidnightMs(estimateMs);
  return getLocalDate(correctedMs, timeZone) === today
    ? estimateMs
    : correctedMs;
};

export const createPass = (timeMs: number, timeZone: TimeZone) => ({
  passEndsAt: new Date(timeMs + PASS_DURATION_MS).toISOString(),
  lastPassDate: getLocalDate(timeMs, timeZone),
});

/** The time in ms at which the next pass can be granted, or null when one can be granted now. */
export const getPassAvailableTimeMs = (
  lastPassDate: string | null,
  timeMs: number,
  timeZone: TimeZone,
): number | null =>
  lastPassDate === getLocalDate(timeMs, timeZone)
    ? getNextDayStartMs(timeMs, timeZone)
    : null;
