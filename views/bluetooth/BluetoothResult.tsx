import {createCardBlock} from '../../components/lists/blocks';
import {createDeviceBlocks} from '../../components/results/bluetooth/createDeviceBlocks';
import {describeResult} from '../../components/results/describeResult';
import {FinishedScan} from '../../components/results/FinishedScan';
import type {BleDevice} from '../../domain/bluetooth/bleDevice';
import {sortDevices} from '../../domain/bluetooth/sortDevices';
import type {Scan} from '../../domain/scans/scan';
import {SortChips, type SortProps} from './SortChips';

interface BluetoothResultProps extends SortProps {
  scan: Scan;
  devices: BleDevice[];
  onRestart(): void;
}

export const BluetoothResult = ({
  scan,
  devices,
  sortOrder,
  onSort,
  onRestart,
}: BluetoothResultProps) => {
  const groupedBlocks = describeResult(scan).blocks;
  const noteBlocks = groupedBlocks.filter(({type}) => type === 'card');
  const deviceBlocks =
    sortOrder === 'flaggedFirst'
      ? groupedBlocks
      : [
          ...createDeviceBlocks(
            null,
            scan,
            sortDevices(scan, devices, sortOrder),
          ),
          ...noteBlocks,
        ];
  const sortBlock = createCardBlock(
    'sortOrder',
    <SortChips sortOrder={sortOrder} onSort={onSort} />,
  );
  return (
    <FinishedScan
      scan={scan}
      onRestart={onRestart}
      blocks={devices.length > 1 ? [sortBlock, ...deviceBlocks] : deviceBlocks}
    />
  );
};
