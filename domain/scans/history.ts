import {getLocalStartTime, type ZonedTime} from '../localTime';
import type {ScanSummary} from './scanSummary';

type RoomCheckSummary = ZonedTime & {id: string};

/** A room check with its scans, or consecutive scans that belong to none. */
export interface HistoryGroup<RoomCheck> {
  isToday: boolean;
  roomCheck: RoomCheck | null;
  scans: ScanSummary[];
}

export const compareNewestFirst = (
  a: {startedAt: string},
  b: {startedAt: string},
): number => (a.startedAt < b.startedAt ? 1 : -1);

/** `scans` are newest first, and so are the groups. `today` is the phone's date, YYYY-MM-DD. */
export const groupHistory = <RoomCheck extends RoomCheckSummary>(
  scans: ScanSummary[],
  roomChecks: RoomCheck[],
  today: string,
): HistoryGroup<RoomCheck>[] => {
  const scansByRoomCheckId = new Map<string | null, ScanSummary[]>(
    roomChecks.map(({id}) => [id, []]),
  );
  const standaloneScans: ScanSummary[] = [];
  scans.forEach(scan =>
    (scansByRoomCheckId.get(scan.roomCheckId) ?? standaloneScans).push(scan),
  );

  const groups: HistoryGroup<RoomCheck>[] = [];
  for (const record of [...standaloneScans, ...roomChecks].sort(
    compareNewestFirst,
  )) {
    const lastGroup = groups.at(-1);
    // After a change of time zone, local dates can run against the order of the records.
    const isToday =
      lastGroup?.isToday !== false && getLocalStartTime(record).date >= today;
    if (!('tool' in record)) {
      groups.push({
        isToday,
        roomCheck: record,
        scans: scansByRoomCheckId.get(record.id) ?? [],
      });
    } else if (lastGroup?.roomCheck === null && lastGroup.isToday === isToday) {
      lastGroup.scans.push(record);
    } else {
      groups.push({isToday, roomCheck: null, scans: [record]});
    }
  }
  return groups;
};
