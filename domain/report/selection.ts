import {HOUR_MS} from '../durations';
import type {ScanSummary} from '../scans/scanSummary';

// Every page is an image, and the whole file is held in memory until it is shared.
export const MAX_SCAN_COUNT = 20;
export const MAX_PAGE_COUNT = 40;

/** Scans this close to the newest one were probably made in the same room. */
const SAME_ROOM_WINDOW_MS = 3 * HOUR_MS;

/** The identifiers of at most `MAX_SCAN_COUNT` of `scans`. Flagged scans are the last to be left out. */
export const limitSelection = (scans: ScanSummary[]): string[] =>
  [
    ...scans.filter(({flagCount}) => flagCount > 0),
    ...scans.filter(({flagCount}) => flagCount === 0),
  ]
    .slice(0, MAX_SCAN_COUNT)
    .map(({id}) => id);

/** `scans` are newest first. */
export const findRecentScans = (scans: ScanSummary[]): ScanSummary[] => {
  const newestTimeMs = Date.parse(scans[0]?.startedAt ?? '');
  return scans.filter(
    ({startedAt}) =>
      newestTimeMs - Date.parse(startedAt) <= SAME_ROOM_WINDOW_MS,
  );
};
