import type {Unsubscribe} from './Unsubscribe';

/** The calibrated field along the phone's axes, in µT. */
export interface MagneticField {
  x: number;
  y: number;
  z: number;
}

export interface Magnetometer {
  /** Delivers up to 20 samples a second, at irregular intervals. */
  subscribe(
    onSample: (field: MagneticField) => void,
    onUnavailable: () => void,
  ): Unsubscribe;
}
