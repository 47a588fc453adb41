import type {
  BleDeviceKind,
  CameraEvidenceType,
} from '../../../domain/bluetooth/bleDevice';
import {formatCount} from '../../../helpers/format';

const formatDistance = (distanceM: number) => `${distanceM.toFixed(1)} m`;
const formatApproximateDistance = (distanceM: number) =>
  `approx. ${formatDistance(distanceM)}`;

const kinds: Record<BleDeviceKind, string> = {
  camera: 'Camera',
  actionCamera: 'Action camera',
  dashCamera: 'Dash cam',
  bodyCamera: 'Body camera',
  cameraGlasses: 'Camera glasses',
  tracker: 'Item tracker',
  beacon: 'Beacon',
  audio: 'Headphones or speaker',
  tv: 'TV',
  phone: 'Phone or tablet',
  computer: 'Computer',
  wearable: 'Wearable',
  lock: 'Door lock',
  smartHome: 'Smart home device',
  accessory: 'Accessory',
  other: 'Other device',
};

const cameraReasons: Record<CameraEvidenceType, {title: string; text: string}> =
  {
    payload: {
      title: 'It announces itself as a camera',
      text: 'Its signal carries its maker’s code for a camera.',
    },
    service: {
      title: 'It offers a camera connection',
      text: 'It waits for the app that controls such cameras.',
    },
    name: {
      title: 'Its name suggests a camera',
      text: 'Cameras use names like this, though any device can be given one.',
    },
    manufacturer: {
      title: 'It comes from a camera maker',
      text: 'Most of this maker’s Bluetooth products have a camera; a few are accessories.',
    },
  };

export const messages = {
  kinds,
  cameraReasons,
  cameraExplanation:
    'It may be yours or a neighbour’s: Bluetooth passes through walls.',
  unknownReason: {
    title: 'No name and no known maker',
    text: 'This is usually harmless. Most such devices are phones, earbuds or sensors.',
  },
  unnamed: 'Unnamed',
  flags: {camera_like: 'Camera-like', unknown: 'Unknown'},
  approximate: 'approx.',
  groups: {
    camera_like: 'Camera-like',
    unknown: 'Unknown',
    other: 'Other devices',
  },
  unknownNote:
    'Unknown devices are usually harmless: phones, earbuds and sensors often give no name.',
  distanceNote:
    'Distances are rough. Walls and furniture make a device seem further away.',
  formatRssi: (rssi: number) => `−${Math.abs(rssi)} dBm`,
  formatDistance,
  formatApproximateDistance,
  describeUnknownDevices: (count: number, nearestDistanceM: number) =>
    `${formatCount(count, 'unknown device')} (${count > 1 ? 'nearest ' : ''}${formatApproximateDistance(nearestDistanceM)}): No name and no known maker, which is usually harmless.`,
};
