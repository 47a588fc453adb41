import type {BluetoothProblem} from '../../services/Bluetooth';

export const problemMessages: Record<
  BluetoothProblem,
  {title: string; text: string; action: string}
> = {
  poweredOff: {
    title: 'Bluetooth is off',
    text: 'Turn it on to hear the devices around you.',
    action: 'Open Settings',
  },
  unauthorized: {
    title: 'Allow Bluetooth access',
    text: 'The app only listens and never connects. On Android, allow Nearby devices, or Location on Android 11 and older.',
    action: 'Open Settings',
  },
  unsupported: {
    title: 'This phone has no Bluetooth LE',
    text: 'The other tools still work, and the lens check finds more cameras than this one.',
    action: 'Look for a lens',
  },
  locationOff: {
    title: 'Location is off',
    text: 'This version of Android only scans for Bluetooth while Location is on. Turn it on in the quick settings.',
    action: 'Try again',
  },
  scanFailed: {
    title: 'Bluetooth could not scan',
    text: 'Turn Bluetooth off and on, then try again.',
    action: 'Try again',
  },
};
