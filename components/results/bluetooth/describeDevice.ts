import type {
  BleDevice,
  BleDeviceKind,
} from '../../../domain/bluetooth/bleDevice';
import {getActiveFlag} from '../../../domain/bluetooth/sortDevices';
import {isUserOwned, type Scan} from '../../../domain/scans/scan';
import {isolateDirection} from '../../../helpers/format';
import type {BadgeProps} from '../../Badge';
import type {IconName} from '../../icons/iconPaths';
import type {DeviceAppearance} from '../DeviceHeading';
import {messages as resultMessages} from '../messages';
import {messages} from './messages';

const kindIcons: Record<BleDeviceKind, IconName> = {
  camera: 'video',
  actionCamera: 'video',
  dashCamera: 'video',
  bodyCamera: 'video',
  cameraGlasses: 'video',
  tracker: 'tag',
  beacon: 'location',
  audio: 'headphones',
  tv: 'tv',
  phone: 'phone',
  computer: 'computer',
  wearable: 'watch',
  lock: 'lock',
  smartHome: 'smartHome',
  accessory: 'remote',
  other: 'bluetooth',
};

const flagColors = {camera_like: 'danger', unknown: 'warning'} as const;

export const describeDevice = (
  scan: Scan,
  device: BleDevice,
): DeviceAppearance => {
  const activeFlag = getActiveFlag(scan, device);
  const color = activeFlag === null ? 'textSecondary' : flagColors[activeFlag];
  const badges: BadgeProps[] = [];
  if (device.flag !== null) {
    badges.push({label: messages.flags[device.flag], color});
  }
  if (device.kind === 'tracker') {
    badges.push({label: messages.kinds.tracker, color: 'textSecondary'});
  }
  if (isUserOwned(scan, device.id)) {
    badges.push({label: resultMessages.userOwned.badge, color: 'accent'});
  }
  return {
    title: isolateDirection(device.name ?? messages.unnamed),
    icon: device.flag === 'unknown' ? 'question' : kindIcons[device.kind],
    iconColor: color,
    badges,
  };
};

/** Why the device is flagged, with its innocent explanation; null when it is not. */
export const describeFlagReason = ({flag, evidence}: BleDevice) => {
  if (evidence === null) {
    return flag === 'unknown' ? messages.unknownReason : null;
  }
  const {title, text} = messages.cameraReasons[evidence];
  return {title, text: `${text} ${messages.cameraExplanation}`};
};
