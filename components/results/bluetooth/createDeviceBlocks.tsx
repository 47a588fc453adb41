import type {BleDevice} from '../../../domain/bluetooth/bleDevice';
import type {Scan} from '../../../domain/scans/scan';
import {createGroupBlocks, type Block} from '../../lists/blocks';
import {BleDeviceRow} from './BleDeviceRow';

export const createDeviceBlocks = (
  title: string | null,
  scan: Scan,
  devices: BleDevice[],
): Block[] =>
  createGroupBlocks(
    title,
    devices.map(device => ({
      key: device.id,
      element: <BleDeviceRow scan={scan} device={device} />,
    })),
  );
