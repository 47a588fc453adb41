import type {BleDevice} from '../../../domain/bluetooth/bleDevice';
import {
  getActiveFlag,
  sortDevices,
} from '../../../domain/bluetooth/sortDevices';
import type {Scan} from '../../../domain/scans/scan';
import type {ScanResult} from '../../../domain/scans/scanResult';
import {formatDuration, joinWithDots} from '../../../helpers/format';
import {Footnote} from '../../Footnote';
import {createCardBlock} from '../../lists/blocks';
import type {ResultDescription} from '../describeResult';
import {messages as resultMessages} from '../messages';
import {createDeviceBlocks} from './createDeviceBlocks';
import {describeDevice, describeFlagReason} from './describeDevice';
import {messages} from './messages';

const describeCamera = (scan: Scan, device: BleDevice): string => {
  const details = joinWithDots([
    device.vendor,
    messages.formatApproximateDistance(device.distanceM),
  ]);
  return `${describeDevice(scan, device).title} (${details}): ${describeFlagReason(device)?.title}.`;
};

const createNoteBlock = (text: string) =>
  createCardBlock(text, <Footnote text={text} />);

export const describeBluetoothResult = (
  scan: Scan,
  {devices}: ScanResult<'bluetooth'>,
): ResultDescription => {
  const sortedDevices = sortDevices(scan, devices, 'nearestFirst');
  const getDevices = (flag: BleDevice['flag']) =>
    sortedDevices.filter(device => getActiveFlag(scan, device) === flag);
  const cameras = getDevices('camera_like');
  const unknownDevices = getDevices('unknown');
  const [nearestUnknown] = unknownDevices;

  return {
    summary: resultMessages.describeDeviceCount(
      devices.length,
      formatDuration(scan.durationSec),
    ),
    blocks: [
      ...createDeviceBlocks(messages.groups.camera_like, scan, cameras),
      ...createDeviceBlocks(messages.groups.unknown, scan, unknownDevices),
      ...(nearestUnknown ? [createNoteBlock(messages.unknownNote)] : []),
      ...createDeviceBlocks(messages.groups.other, scan, getDevices(null)),
      ...(devices.length > 0 ? [createNoteBlock(messages.distanceNote)] : []),
    ],
    findings: [
      ...cameras.map(device => describeCamera(scan, device)),
      // A hotel can have dozens, and their lines would differ only in the distance.
      ...(nearestUnknown
        ? [
            messages.describeUnknownDevices(
              unknownDevices.length,
              nearestUnknown.distanceM,
            ),
          ]
        : []),
    ],
  };
};
