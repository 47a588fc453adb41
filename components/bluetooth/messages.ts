import type {BluetoothProblem} from '../../services/Bluetooth';

export const RETRY_LABEL = 'Try again';

export const problemMessages: Record<
  BluetoothProblem,
  {title: string; text: string; action: string}
> = {
  poweredOff: {
    title: 'Bluetooth is off',
    text: 'Turn it on in Settings to find the devices around you.',
    action: 'Open Settings',
  },
  unauthorized: {
    title: 'Allow Bluetooth access',
    text: 'The app only listens and never connects. Android calls it Nearby devices, or Location on older phones.',
    action: 'Open Settings',
  },
  unsupported: {
    title: 'No Bluetooth LE on this phone',
    text: 'The other tools still work, and the lens check finds more cameras than this one.',
    action: 'Look for a lens',
  },
  locationOff: {
    title: 'Location is off',
    text: 'This version of Android only scans for Bluetooth while Location is on.',
    action: 'Open Settings',
  },
  scanFailed: {
    title: 'Bluetooth could not scan',
    text: 'Turn Bluetooth off and on, then try again.',
    action: RETRY_LABEL,
  },
};
