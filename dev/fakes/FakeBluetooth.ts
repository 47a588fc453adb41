import {startInterval} from '../../domain/startInterval';
import {createEventEmitter} from '../../native/eventEmitter';
import type {
  Advertisement,
  Bluetooth,
  BluetoothProblem,
  BluetoothScanListener,
  BluetoothState,
} from '../../services/Bluetooth';
import type {Clock} from '../../services/Clock';
import {roomAdvertisers} from './sampleAdvertisers';

const ADVERTISING_INTERVAL_MS = 400;

export class FakeBluetooth implements Bluetooth {
  /** Each is sent once per advertising interval. */
  advertisers: Advertisement[] = roomAdvertisers;
  /** Added to every RSSI, to simulate a user who walks. */
  getRssiOffsetDb = (_elapsedMs: number) => 0;
  /** Ends each scan at once, as Android 11 does while Location is off. */
  startProblem: BluetoothProblem | null = null;
  startDelayMs = 0;
  private state: BluetoothState = 'poweredOn';
  private stateChanges = createEventEmitter<BluetoothState>();
  private scans = new Map<BluetoothScanListener, () => void>();

  constructor(private clock: Clock) {}

  getState = async () => this.state;

  onStateChange = (listener: (state: BluetoothState) => void) => {
    listener(this.state);
    return this.stateChanges.subscribe(listener);
  };

  scan = (listener: BluetoothScanListener) => {
    this.scans.set(
      listener,
      this.clock.startTimer(this.startDelayMs, () => this.startScan(listener)),
    );
    return () => this.stopScan(listener);
  };

  isScanning = () => this.scans.size > 0;

  setState(state: BluetoothState) {
    this.state = state;
    this.stateChanges.emit(state);
    if (state !== 'poweredOn') {
      [...this.scans.keys()].forEach(listener =>
        this.failScan(listener, state),
      );
    }
  }

  private startScan(listener: BluetoothScanListener) {
    const problem = this.state === 'poweredOn' ? this.startProblem : this.state;
    if (problem !== null) {
      this.failScan(listener, problem);
      return;
    }
    const startTimeMs = this.clock.getMonotonicTimeMs();
    const sendPackets = () => {
      const offsetDb = this.getRssiOffsetDb(
        this.clock.getMonotonicTimeMs() - startTimeMs,
      );
      this.advertisers.forEach(({rssi, ...fields}) =>
        listener.onAdvertisement({...fields, rssi: rssi && rssi + offsetDb}),
      );
    };
    this.scans.set(
      listener,
      startInterval(this.clock, ADVERTISING_INTERVAL_MS, sendPackets),
    );
    listener.onStart();
  }

  private stopScan(listener: BluetoothScanListener) {
    this.scans.get(listener)?.();
    this.scans.delete(listener);
  }

  private failScan(listener: BluetoothScanListener, problem: BluetoothProblem) {
    this.stopScan(listener);
    listener.onError(problem);
  }
}
