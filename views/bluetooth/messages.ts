import {SCAN_DURATION_SEC} from '../../domain/bluetooth/scanBluetooth';

export const messages = {
  title: 'Bluetooth scan',
  start: 'Start',
  stop: 'Stop',
  ready: {
    title: 'Listen for devices nearby',
    text: `Takes ${SCAN_DURATION_SEC} seconds and flags devices that look like a camera. Few hidden cameras use Bluetooth, so try the other tools too.`,
  },
  waiting: 'Waiting for Bluetooth…',
  scanning: 'Scanning',
  listening: 'Listening… Devices appear here as they are heard.',
  cameraHeard: 'Camera-like device found',
  sortLabel: 'Sort devices',
  sortOrders: {flaggedFirst: 'Flagged first', nearestFirst: 'Nearest first'},
  describeCountdown: (remainingSec: number) =>
    `Scanning · ${remainingSec} s left`,
  describeDeviceCount: (deviceCount: number) => `${deviceCount} nearby`,
  describeFlagCount: (flagCount: number) => `${flagCount} flagged`,
};
