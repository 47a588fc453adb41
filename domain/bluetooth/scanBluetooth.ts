import type {BluetoothProblem} from '../../services/Bluetooth';
import type {Services} from '../../services/Services';
import type {Unsubscribe} from '../../services/Unsubscribe';
import type {Scan} from '../scans/scan';
import {startInterval} from '../startInterval';
import type {BleDevice} from './bleDevice';
import {DeviceTable} from './DeviceTable';

export const SCAN_DURATION_SEC = 30;
const UPDATE_INTERVAL_MS = 500;

export interface BluetoothOutcome extends Pick<Scan, 'status' | 'limitations'> {
  devices: BleDevice[];
  /** Set when the radio ended the scan. */
  problem?: BluetoothProblem;
}

interface ScanCallbacks {
  /** First called when the radio is listening, which starts the countdown. */
  onProgress(devices: BleDevice[], remainingSec: number): void;
  /** Called exactly once. */
  onEnd(outcome: BluetoothOutcome): void;
}

/** Starts a scan, and returns the function that stops it early. */
export const scanBluetooth = (
  {
    appLifecycle,
    bluetooth,
    clock,
  }: Pick<Services, 'appLifecycle' | 'bluetooth' | 'clock'>,
  {onProgress, onEnd}: ScanCallbacks,
): (() => void) => {
  const table = new DeviceTable();
  const subscriptions: Unsubscribe[] = [];
  let hasEnded = false;

  const endScan = (outcome: Omit<BluetoothOutcome, 'devices'>) => {
    if (!hasEnded) {
      hasEnded = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      onEnd({...outcome, devices: table.getDevices()});
    }
  };

  const startCountdown = () => {
    const durationMs = SCAN_DURATION_SEC * 1000;
    const endTimeMs = clock.getMonotonicTimeMs() + durationMs;
    const reportProgress = () => {
      const remainingMs = Math.max(0, endTimeMs - clock.getMonotonicTimeMs());
      onProgress(table.getDevices(), Math.ceil(remainingMs / 1000));
    };
    subscriptions.push(
      clock.startTimer(durationMs, () =>
        endScan({
          status: 'complete',
          limitations:
            table.getDevices().length === 0 ? ['noAdvertisements'] : [],
        }),
      ),
      startInterval(clock, UPDATE_INTERVAL_MS, reportProgress),
    );
    reportProgress();
  };

  const endScanInBackground = () => {
    if (!appLifecycle.isInForeground()) {
      endScan({status: 'stopped', limitations: ['appBackgrounded']});
    }
  };

  subscriptions.push(
    appLifecycle.onChange(endScanInBackground),
    bluetooth.scan({
      onStart: startCountdown,
      onAdvertisement: advertisement =>
        table.addAdvertisement(advertisement, clock.getMonotonicTimeMs()),
      onError: problem =>
        endScan({
          status: 'stopped',
          limitations: ['bluetoothInterrupted'],
          problem,
        }),
    }),
  );
  endScanInBackground();

  return () => endScan({status: 'stopped', limitations: []});
};
