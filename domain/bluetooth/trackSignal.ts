import type {BluetoothProblem} from '../../services/Bluetooth';
import type {Services} from '../../services/Services';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {startInterval} from '../startInterval';
import {SignalTracker, type Signal} from './SignalTracker';

const UPDATE_INTERVAL_MS = 250;

interface TrackingCallbacks {
  onSignal(signal: Signal): void;
  onError(problem: BluetoothProblem): void;
}

/** Reports one device's signal until the returned function is called. */
export const trackSignal = (
  {bluetooth, clock}: Pick<Services, 'bluetooth' | 'clock'>,
  deviceId: string,
  {onSignal, onError}: TrackingCallbacks,
): Unsubscribe => {
  // Null until the radio is listening, so that a delayed start is not a timeout.
  let tracker: SignalTracker | null = null;
  const stopUpdates = startInterval(clock, UPDATE_INTERVAL_MS, () => {
    if (tracker !== null) {
      onSignal(tracker.getSignal(clock.getMonotonicTimeMs()));
    }
  });
  const stopScan = bluetooth.scan({
    onStart: () => {
      tracker = new SignalTracker(clock.getMonotonicTimeMs());
    },
    onAdvertisement: advertisement => {
      if (advertisement.deviceId === deviceId) {
        tracker?.addRssi(advertisement.rssi, clock.getMonotonicTimeMs());
      }
    },
    onError,
  });
  return () => {
    stopUpdates();
    stopScan();
  };
};
