import {useMemo} from 'react';
import {createGroupBlocks, type Block} from '../../components/lists/blocks';
import {RoomCheckRow} from '../../components/room-check/RoomCheckRow';
import {getLocalTime} from '../../domain/localTime';
import type {RoomCheck} from '../../domain/room-check/roomCheck';
import {groupHistory} from '../../domain/scans/history';
import type {ScanSummary} from '../../domain/scans/scanSummary';
import {useServices} from '../../helpers/services';
import {
  selectRoomChecks,
  selectUnreadableRoomCheckIds,
} from '../../store/roomChecks';
import {selectScanSummaries, selectUnreadableScanIds} from '../../store/scans';
import {useAppSelector} from '../../store/store';
import {messages} from './messages';
import {ScanRow} from './ScanRow';
import {SwipeableRow} from './SwipeableRow';
import type {HistoryFilter} from './ToolFilter';
import {UnreadableRow} from './UnreadableRow';

interface RowActions {
  onShareScan(scanId: string): void;
  onDeleteScan(scanId: string): void;
  onDeleteRoomCheck(roomCheck: RoomCheck): void;
}

const createUnreadableRows = (
  recordType: 'scan' | 'roomCheck',
  ids: string[],
) =>
  ids.map(id => ({
    key: id,
    element: <UnreadableRow key={id} recordType={recordType} id={id} />,
  }));

export const useHistoryBlocks = (
  filter: HistoryFilter,
  {onShareScan, onDeleteScan, onDeleteRoomCheck}: RowActions,
): Block[] => {
  const {clock, navigator} = useServices();
  const scans = useAppSelector(selectScanSummaries);
  const roomChecks = useAppSelector(selectRoomChecks);
  const unreadableScanIds = useAppSelector(selectUnreadableScanIds);
  const unreadableRoomCheckIds = useAppSelector(selectUnreadableRoomCheckIds);
  const timeMs = clock.getTimeMs();
  const today = getLocalTime(timeMs, clock.getUtcOffsetMinutes(timeMs)).date;

  return useMemo(() => {
    const createScanRow = (scan: ScanSummary) => ({
      key: scan.id,
      element: (
        <SwipeableRow
          recordId={scan.id}
          onShare={() => onShareScan(scan.id)}
          onDelete={() => onDeleteScan(scan.id)}
          renderRow={props => <ScanRow scan={scan} {...props} />}
        />
      ),
    });
    const createRoomCheckRow = (roomCheck: RoomCheck) => ({
      key: roomCheck.id,
      element: (
        <SwipeableRow
          recordId={roomCheck.id}
          onShare={() => navigator.push('Report', {roomCheckId: roomCheck.id})}
          onDelete={() => onDeleteRoomCheck(roomCheck)}
          renderRow={props => <RoomCheckRow roomCheck={roomCheck} {...props} />}
        />
      ),
    });

    const groups =
      filter === 'all'
        ? groupHistory(scans, roomChecks, today)
        : groupHistory<RoomCheck>(
            scans.filter(({tool}) => tool === filter),
            [],
            today,
          );
    const blocks = groups.flatMap((group, index) => {
      const title = group.isToday ? messages.today : messages.earlier;
      const rows = [
        ...(group.roomCheck ? [createRoomCheckRow(group.roomCheck)] : []),
        ...group.scans.map(createScanRow),
      ];
      return createGroupBlocks(
        groups[index - 1]?.isToday === group.isToday ? null : title,
        rows,
      );
    });
    const unreadableRows = [
      ...createUnreadableRows('scan', unreadableScanIds),
      ...createUnreadableRows('roomCheck', unreadableRoomCheckIds),
    ];
    return filter === 'all'
      ? [
          ...blocks,
          ...createGroupBlocks(messages.unreadable.groupTitle, unreadableRows),
        ]
      : blocks;
  }, [
    filter,
    scans,
    roomChecks,
    today,
    unreadableScanIds,
    unreadableRoomCheckIds,
    navigator,
    onShareScan,
    onDeleteScan,
    onDeleteRoomCheck,
  ]);
};
