import {
  magnetometer as samples,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import {take} from 'rxjs';
import type {Magnetometer} from '../services/Magnetometer';

// Android's default of 0 ms needs the HIGH_SAMPLING_RATE_SENSORS permission.
const SAMPLE_INTERVAL_MS = 50;

export const magnetometer: Magnetometer = {
  subscribe: (onSample, onUnavailable) => {
    setUpdateIntervalForType('magnetometer', SAMPLE_INTERVAL_MS);
    // The library starts the sensor asynchronously, and never stops it if the last
    // subscriber has left by then. This subscriber stays until the first sample.
    samples.pipe(take(1)).subscribe({error: () => {}});
    const subscription = samples.subscribe({
      next: ({x, y, z}) => onSample({x, y, z}),
      error: () => onUnavailable(),
    });
    return () => subscription.unsubscribe();
  },
};
