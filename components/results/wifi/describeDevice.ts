import {isUserOwned, type Scan} from '../../../domain/scans/scan';
import {
  isDeviceFlagged,
  type DeviceKind,
  type FlagReason,
  type NetworkDevice,
} from '../../../domain/wifi/networkDevice';
import {isolateDirection} from '../../../helpers/format';
import type {ThemeColor} from '../../../helpers/theme';
import type {BadgeProps} from '../../Badge';
import type {IconName} from '../../icons/iconPaths';
import type {DeviceAppearance} from '../DeviceHeading';
import {messages as resultMessages} from '../messages';
import {messages} from './messages';

export type DeviceGroup = keyof typeof messages.groups;

const kindIcons: Record<DeviceKind, IconName> = {
  camera: 'video',
  router: 'router',
  computer: 'computer',
  phone: 'phone',
  tv: 'tv',
  speaker: 'speaker',
  printer: 'printer',
  storage: 'storage',
  gameConsole: 'gameConsole',
  smartHome: 'smartHome',
  other: 'genericDevice',
  unidentified: 'question',
};

const groupColors: Record<DeviceGroup, ThemeColor> = {
  flagged: 'danger',
  unidentified: 'warning',
  identified: 'textSecondary',
};

const badgeFields = ['cameraBrand', 'streamPort', 'cameraFingerprint'] as const;

export const getDeviceGroup = (
  scan: Scan,
  device: NetworkDevice,
): DeviceGroup => {
  if (isUserOwned(scan, device.ip)) {
    return 'identified';
  }
  if (isDeviceFlagged(device)) {
    return 'flagged';
  }
  return device.kind === 'unidentified' ? 'unidentified' : 'identified';
};

/** Null when the kind is not known. */
export const describeKind = ({kind}: NetworkDevice): string | null =>
  kind === 'unidentified' || kind === 'other' ? null : messages.kinds[kind];

const getDeviceTitle = (device: NetworkDevice): string => {
  // A flagged device chooses its own name, which may be a disguise.
  if (device.cameraBrand || device.cameraFingerprint) {
    return device.vendor ?? device.model ?? messages.unknownVendor;
  }
  return (
    device.friendlyName ??
    device.vendor ??
    describeKind(device) ??
    (device.kind === 'other' ? device.hostname : null) ??
    messages.kinds[device.kind]
  );
};

const getDeviceBadges = (scan: Scan, device: NetworkDevice): BadgeProps[] => {
  const labels = badgeFields
    .filter(field => device[field])
    .map(field => messages[field]);
  return isUserOwned(scan, device.ip)
    ? [
        {label: resultMessages.userOwned.badge, color: 'accent'},
        ...labels.map((label): BadgeProps => ({label, color: 'textSecondary'})),
      ]
    : labels.map(label => ({label, color: 'danger'}));
};

export const describeDevice = (
  scan: Scan,
  device: NetworkDevice,
): DeviceAppearance => ({
  title: isolateDirection(getDeviceTitle(device)),
  icon: kindIcons[device.kind],
  iconColor: groupColors[getDeviceGroup(scan, device)],
  badges: getDeviceBadges(scan, device),
});

export const isStreamReason = ({type}: FlagReason): boolean =>
  type === 'streamPort' || type === 'rtspServer';

export const describeFlagReason = (
  device: NetworkDevice,
  reason: FlagReason,
) => {
  const {title, describe, innocentExplanation} = messages.reasons[reason.type];
  const kindExplanation = isStreamReason(reason)
    ? messages.kindExplanations[device.kind]
    : undefined;
  return {
    title,
    text: describe(reason.detail && isolateDirection(reason.detail)),
    innocentExplanation: kindExplanation ?? innocentExplanation,
  };
};
