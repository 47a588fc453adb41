import type {Scan} from '../../../domain/scans/scan';
import type {ScanResult} from '../../../domain/scans/scanResult';
import type {NetworkDevice} from '../../../domain/wifi/networkDevice';
import {formatDuration, joinWithDots} from '../../../helpers/format';
import {Footnote} from '../../Footnote';
import {createCardBlock, createGroupBlocks} from '../../lists/blocks';
import type {ResultDescription} from '../describeResult';
import {messages as resultMessages} from '../messages';
import {
  describeDevice,
  describeFlagReason,
  getDeviceGroup,
  type DeviceGroup,
} from './describeDevice';
import {DeviceRadar} from './DeviceRadar';
import {messages} from './messages';
import {NetworkDeviceRow} from './NetworkDeviceRow';

const RADAR_SIZE = 92;

const isCamera = (device: NetworkDevice) => device.kind === 'camera';

const describeFinding = (scan: Scan, device: NetworkDevice): string => {
  const reasons = device.evidence.map(
    reason => `${describeFlagReason(device, reason).title}.`,
  );
  return `${describeDevice(scan, device).title} (${device.ip}): ${reasons.join(' ')}`;
};

export const describeWifiResult = (
  scan: Scan,
  {devices}: ScanResult<'wifi'>,
): ResultDescription => {
  // A camera comes before a computer that merely has a stream port.
  const sortedDevices = [
    ...devices.filter(isCamera),
    ...devices.filter(device => !isCamera(device)),
  ];
  const getGroupDevices = (group: DeviceGroup) =>
    sortedDevices.filter(device => getDeviceGroup(scan, device) === group);
  const createDeviceBlocks = (group: DeviceGroup) =>
    createGroupBlocks(
      messages.groups[group],
      getGroupDevices(group).map(device => ({
        key: device.ip,
        element: <NetworkDeviceRow scan={scan} device={device} />,
      })),
    );
  const unidentifiedCount = getGroupDevices('unidentified').length;

  return {
    picture: (
      <DeviceRadar
        scan={scan}
        devices={devices}
        size={RADAR_SIZE}
        hubText={String(devices.length)}
      />
    ),
    summary: joinWithDots([
      resultMessages.describeDeviceCount(
        devices.length,
        formatDuration(scan.durationSec),
      ),
      unidentifiedCount > 0 &&
        messages.describeUnidentifiedCount(unidentifiedCount),
    ]),
    blocks: [
      ...createDeviceBlocks('flagged'),
      ...createDeviceBlocks('unidentified'),
      ...(unidentifiedCount > 0
        ? [
            createCardBlock(
              'unidentifiedNote',
              <Footnote text={messages.unidentifiedNote} />,
            ),
          ]
        : []),
      ...createDeviceBlocks('identified'),
    ],
    findings: getGroupDevices('flagged').map(device =>
      describeFinding(scan, device),
    ),
  };
};
