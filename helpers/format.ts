import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {getLocalStartTime, type ZonedTime} from '../domain/localTime';
import type {Place} from '../domain/location/place';

const isPresent = (part: string | null | undefined | false): part is string =>
  Boolean(part);

export const formatCount = (
  count: number,
  singular: string,
  plural = `${singular}s`,
): string => `${count} ${count === 1 ? singular : plural}`;

export const joinWithDots = (
  parts: (string | null | undefined | false)[],
): string => parts.filter(isPresent).join(' · ');

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Keeps a right-to-left name from reordering the text around it. */
export const isolateDirection = (text: string): string =>
  RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u200E\u2068${text}\u2069` : text;

export const formatDuration = (durationSec: number): string => {
  const totalSec = Math.max(1, Math.round(durationSec));
  const minutes = Math.floor(totalSec / 60);
  const seconds = totalSec % 60;
  return [minutes > 0 && `${minutes} min`, seconds > 0 && `${seconds} s`]
    .filter(isPresent)
    .join(' ');
};

const formatStartTime = (record: ZonedTime, datePattern: string): string => {
  const {date, time} = getLocalStartTime(record);
  return `${format(parseISO(date), datePattern)}, ${time}`;
};

const formatUtcOffset = (offsetMinutes: number): string => {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
};

/** "10 Jan, 21:42", in the time zone in which the record was made. */
export const formatShortTime = (record: ZonedTime): string =>
  formatStartTime(record, 'd MMM');

/** "10 Jan 2027, 21:42 (UTC+1)" */
export const formatFullTime = (record: ZonedTime): string =>
  `${formatStartTime(record, 'd MMM yyyy')} (${formatUtcOffset(record.utcOffsetMinutes)})`;

const joinPlaceNames = (names: (string | null | undefined)[]): string =>
  [...new Set(names.filter(isPresent))].join(', ') || 'Location not recorded';

/** "Alfama, Lisbon", or "Lisbon, Portugal" without a neighbourhood or district. */
export const formatShortPlace = (place: Place | null): string => {
  const area = place?.neighbourhood ?? place?.district;
  return joinPlaceNames(
    area && place?.city
      ? [area, place.city]
      : [place?.city ?? area, place?.country],
  );
};

export const formatFullPlace = (place: Place | null): string =>
  joinPlaceNames([
    place?.neighbourhood,
    place?.district,
    place?.city,
    place?.country,
  ]);
