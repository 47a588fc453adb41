import type {Unsubscribe} from './Unsubscribe';

export type BluetoothState =
  'poweredOn' | 'poweredOff' | 'unauthorized' | 'unsupported';

/** `locationOff` occurs on Android 11 and older, which scan only while Location is on. */
export type BluetoothProblem =
  Exclude<BluetoothState, 'poweredOn'> | 'locationOff' | 'scanFailed';

/** One packet, unvalidated. A device spreads its fields over several packets. Hexadecimal text is lower-case. */
export interface Advertisement {
  deviceId: string;
  name: string | null;
  rssi: number | null;
  /** The transmit power in dBm, which is not the RSSI at 1 m. */
  txPowerLevel: number | null;
  /** Begins with the little-endian company identifier. */
  manufacturerDataHex: string | null;
  /** In their 128-bit form. */
  serviceUuids: string[];
  /** By service UUID. */
  serviceDataHex: Record<string, string>;
}

export interface BluetoothScanListener {
  /** The radio is listening. Android's limit on starts can delay this by up to 30 s. */
  onStart(): void;
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended. */
  onError(problem: BluetoothProblem): void;
}

/** Any call shows iOS's permission prompt, so the permission is settled first. */
export interface Bluetooth {
  /** Waits while the state is unknown or changing. */
  getState(): Promise<BluetoothState>;
  /** Also reports the current state. */
  onStateChange(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Concurrent listeners share one scan, which ends with the last of them. */
  scan(listener: BluetoothScanListener): Unsubscribe;
}
