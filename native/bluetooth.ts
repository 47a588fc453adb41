import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type BleError,
  type Device,
} from 'react-native-ble-plx';
import type {
  Advertisement,
  Bluetooth,
  BluetoothProblem,
  BluetoothScanListener,
  BluetoothState,
} from '../services/Bluetooth';
import type {Unsubscribe} from '../services/Unsubscribe';
import {systemClock} from './systemClock';

// Android silently ignores a sixth start within 30 s. The window includes a margin.
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 31_000;

const settledStates: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'poweredOn',
  [State.PoweredOff]: 'poweredOff',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const problems: Partial<Record<BleErrorCode, BluetoothProblem>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

// The constructor returns a singleton, and its first call shows iOS's permission prompt.
const getManager = () => new BleManager();

const convertToHex = (base64: string) =>
  Buffer.from(base64, 'base64').toString('hex');

const createAdvertisement = (device: Device): Advertisement => ({
  deviceId: device.id,
  // `name` can come from the system's cache.
  name: device.localName || device.name,
  rssi: device.rssi,
  txPowerLevel: device.txPowerLevel,
  manufacturerDataHex:
    device.manufacturerData && convertToHex(device.manufacturerData),
  serviceUuids: device.serviceUUIDs ?? [],
  serviceDataHex: Object.fromEntries(
    Object.entries(device.serviceData ?? {}).map(([uuid, base64]) => [
      uuid,
      convertToHex(base64),
    ]),
  ),
});

const listeners = new Set<BluetoothScanListener>();
let startTimesMs: number[] = [];
let cancelDelayedStart: Unsubscribe | undefined;
let isScanning = false;

const stopScan = () => {
  cancelDelayedStart?.();
  if (isScanning) {
    isScanning = false;
    getManager().stopDeviceScan();
  }
};

const reportError = (error: BleError) => {
  const endedListeners = [...listeners];
  listeners.clear();
  stopScan();
  endedListeners.forEach(listener =>
    listener.onError(problems[error.errorCode] ?? 'scanFailed'),
  );
};

const reportScanEvent = (error: BleError | null, device: Device | null) => {
  if (error !== null) {
    reportError(error);
  } else if (device !== null) {
    const advertisement = createAdvertisement(device);
    listeners.forEach(listener => listener.onAdvertisement(advertisement));
  }
};

const startScan = () => {
  const timeMs = systemClock.getMonotonicTimeMs();
  const windowEndMs =
    (startTimesMs.at(-MAX_START_COUNT) ?? -Infinity) + START_WINDOW_MS;
  if (Platform.OS === 'android' && timeMs < windowEndMs) {
    cancelDelayedStart = systemClock.startTimer(
      windowEndMs - timeMs,
      startScan,
    );
    return;
  }
  startTimesMs = [...startTimesMs, timeMs].slice(-MAX_START_COUNT);
  isScanning = true;
  getManager()
    .startDeviceScan(
      null,
      {allowDuplicates: true, scanMode: ScanMode.LowLatency},
      reportScanEvent,
    )
    .catch(reportError);
  listeners.forEach(listener => listener.onStart());
};

const onStateChange: Bluetooth['onStateChange'] = listener => {
  const subscription = getManager().onStateChange(nativeState => {
    const state = settledStates[nativeState];
    if (state !== undefined) {
      listener(state);
    }
  }, true);
  return () => subscription.remove();
};

export const bluetooth: Bluetooth = {
  onStateChange,
  getState: () =>
    new Promise(resolve => {
      const unsubscribe = onStateChange(state => {
        unsubscribe();
        resolve(state);
      });
    }),
  scan: listener => {
    listeners.add(listener);
    if (isScanning) {
      listener.onStart();
    } else if (listeners.size === 1) {
      startScan();
    }
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) {
        stopScan();
      }
    };
  },
};
