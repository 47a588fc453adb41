import {formatCount} from '../../helpers/format';

export const messages = {
  title: 'Wi-Fi scan',
  unknownNetwork: 'Unknown network',
  notConnected: 'Not connected',
  start: 'Start',
  stop: 'Stop',
  scanning: 'Scanning…',
  ready: {
    title: 'Look for cameras\non this Wi-Fi',
    text: 'Lists the devices on the network and flags those that behave like a camera.',
  },
  noWifi: {
    title: "Connect to the room's Wi-Fi to scan",
    text: 'The scan only sees the network that this phone has joined.',
    action: 'Open Settings',
  },
  accessDenied: {
    title: 'Allow Local Network access',
    text: 'Without it the scan cannot see any device. Turn on Local Network for this app in Settings.',
    action: 'Open Settings',
  },
  checkNext: 'Check next',
  lens: {
    title: 'Look for a lens',
    text: 'Finds cameras that record to a memory card or use another network',
  },
  describeProgress: (deviceCount: number, flagCount: number) =>
    `${formatCount(deviceCount, 'device')} so far · ${flagCount} flagged`,
};
