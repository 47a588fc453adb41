import {MINUTE_MS} from './durations';

export interface ZonedTime {
  /** ISO time in UTC. */
  startedAt: string;
  utcOffsetMinutes: number;
}

/** The wall-clock reading at an offset, whatever time zone the phone is in now. */
export const getLocalTime = (timeMs: number, utcOffsetMinutes: number) => {
  const isoTime = new Date(timeMs + utcOffsetMinutes * MINUTE_MS).toISOString();
  return {
    /** YYYY-MM-DD */
    date: isoTime.slice(0, 10),
    /** HH:mm */
    time: isoTime.slice(11, 16),
  };
};

export const getLocalStartTime = ({startedAt, utcOffsetMinutes}: ZonedTime) =>
  getLocalTime(Date.parse(startedAt), utcOffsetMinutes);
