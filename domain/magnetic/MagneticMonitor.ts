import type {MagneticField} from '../../services/Magnetometer';
import type {Services} from '../../services/Services';
import type {Unsubscribe} from '../../services/Unsubscribe';
import type {Settings} from '../settings';
import {startInterval} from '../startInterval';
import {FieldAnalyzer, type MagneticReading} from './FieldAnalyzer';

const UPDATE_INTERVAL_MS = 100;
const MIN_VIBRATION_INTERVAL_MS = 1000;
/** The vibration motor is a magnet; iOS runs it for about 400 ms. */
const VIBRATION_BLANKING_MS = 500;
const SAMPLE_TIMEOUT_MS = 2500;

/** Runs the sensor and the vibration, and publishes a reading ten times a second. */
export class MagneticMonitor {
  private analyzer: FieldAnalyzer;
  private reading: MagneticReading;
  private listeners = new Set<() => void>();
  private subscriptions: Unsubscribe[] = [];
  private lastSampleTimeMs = 0;
  private lastVibrationTimeMs = -Infinity;

  constructor(
    private services: Pick<Services, 'clock' | 'device' | 'magnetometer'>,
    readonly settings: Pick<Settings, 'vibrate' | 'spikeThresholdUt'>,
  ) {
    this.analyzer = new FieldAnalyzer(settings.spikeThresholdUt);
    this.reading = this.analyzer.getReading();
  }

  start(onUnavailable: () => void) {
    const {clock, magnetometer} = this.services;
    this.lastSampleTimeMs = clock.getMonotonicTimeMs();
    this.subscriptions.push(
      startInterval(clock, UPDATE_INTERVAL_MS, this.publishReading),
    );
    this.subscriptions.push(
      magnetometer.subscribe(this.addSample, onUnavailable),
    );
  }

  /** Returns the session, or null when no calibration has ended. */
  stop() {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    return this.analyzer.getReading().session;
  }

  recalibrate = () => {
    this.analyzer.recalibrate();
    this.publishReading();
  };

  getReading = () => this.reading;

  onChange = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  private addSample = ({x, y, z}: MagneticField) => {
    const timeMs = this.services.clock.getMonotonicTimeMs();
    const vibrationAgeMs = timeMs - this.lastVibrationTimeMs;
    // Unlike its components, the magnitude does not change when the phone turns.
    const magnitudeUt = Math.hypot(x, y, z);
    if (
      !Number.isFinite(magnitudeUt) ||
      vibrationAgeMs < VIBRATION_BLANKING_MS
    ) {
      return;
    }
    this.lastSampleTimeMs = timeMs;
    const exceedsThreshold = this.analyzer.addSample({timeMs, magnitudeUt});
    if (
      exceedsThreshold &&
      this.settings.vibrate &&
      vibrationAgeMs >= MIN_VIBRATION_INTERVAL_MS
    ) {
      this.lastVibrationTimeMs = timeMs;
      this.services.device.vibrate();
    }
  };

  private publishReading = () => {
    const sampleAgeMs =
      this.services.clock.getMonotonicTimeMs() - this.lastSampleTimeMs;
    const reading = this.analyzer.getReading();
    this.reading =
      sampleAgeMs > SAMPLE_TIMEOUT_MS
        ? {...reading, status: 'noSignal'}
        : reading;
    this.listeners.forEach(listener => listener());
  };
}
