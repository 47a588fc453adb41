import {useMemo} from 'react';
import {Footnote} from '../../components/Footnote';
import {BlockList} from '../../components/lists/BlockList';
import {createDeviceBlocks} from '../../components/results/bluetooth/createDeviceBlocks';
import {Disclaimer} from '../../components/results/Disclaimer';
import type {BleDevice} from '../../domain/bluetooth/bleDevice';
import {sortDevices} from '../../domain/bluetooth/sortDevices';
import type {Scan} from '../../domain/scans/scan';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {CountdownCard} from './CountdownCard';
import {messages} from './messages';
import {SortChips, type SortProps} from './SortChips';
import {useStableOrder} from './useStableOrder';

interface BluetoothProgressProps extends SortProps {
  scan: Scan;
  devices: BleDevice[];
  remainingSec: number;
  onStop(): void;
}

const SORT_INTERVAL_SEC = 3;

export const BluetoothProgress = ({
  scan,
  devices,
  remainingSec,
  sortOrder,
  onSort,
  onStop,
}: BluetoothProgressProps) => {
  const sortedDevices = useMemo(
    () => sortDevices(scan, devices, sortOrder),
    [scan, devices, sortOrder],
  );
  const list = useStableOrder(
    sortedDevices,
    `${sortOrder}:${Math.ceil(remainingSec / SORT_INTERVAL_SEC)}`,
  );
  useAnnouncement(scan.hasCameraEvidence ? messages.cameraHeard : null);

  const header = (
    <>
      <CountdownCard
        remainingSec={remainingSec}
        deviceCount={devices.length}
        flagCount={scan.flagCount}
        onStop={onStop}
      />
      <SortChips sortOrder={sortOrder} onSort={onSort} />
    </>
  );

  return (
    <BlockList
      {...list.touchHandlers}
      header={header}
      blocks={createDeviceBlocks(null, scan, list.devices)}
      footer={
        list.devices.length === 0 ? (
          <Footnote text={messages.listening} />
        ) : (
          <Disclaimer />
        )
      }
    />
  );
};
