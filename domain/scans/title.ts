import {getLocalStartTime, type ZonedTime} from '../localTime';
import type {Place} from '../location/place';
import type {ScanTool} from './scanResult';

export const MAX_TITLE_LENGTH = 60;

/** Leaves room for the longest prefix, both separators and the time. */
const MAX_CITY_LENGTH = 38;

export const toolNames: Record<ScanTool, string> = {
  wifi: 'Wi-Fi',
  bluetooth: 'Bluetooth',
  lens: 'Lens',
  ir: 'IR',
  ai: 'AI',
  magnetic: 'Magnetic',
};

export const createDefaultTitle = (
  prefix: string,
  record: ZonedTime & {place: Place | null},
): string => {
  const city = record.place?.city?.slice(0, MAX_CITY_LENGTH) ?? 'Scan';
  return `${prefix} · ${city} · ${getLocalStartTime(record).time}`;
};

export type TitleError = 'empty' | 'tooLong';

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

export const normalizeTitle = (input: string): string =>
  input
    .normalize('NFC')
    .replace(/[\r\n\t]+/g, ' ')
    .trim();

/** The length is counted in code points, so that an emoji is not counted twice. */
export const validateTitle = (title: string): TitleError | null => {
  if (!VISIBLE_CHARACTER.test(title)) {
    return 'empty';
  }
  return [...title].length > MAX_TITLE_LENGTH ? 'tooLong' : null;
};
