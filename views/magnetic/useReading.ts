import {useSyncExternalStore} from 'react';
import type {MagneticReading} from '../../domain/magnetic/FieldAnalyzer';
import type {MagneticMonitor} from '../../domain/magnetic/MagneticMonitor';

/** Re-renders the caller only when the selected value changes. */
export const useReading = <Value>(
  monitor: MagneticMonitor,
  selectValue: (reading: MagneticReading) => Value,
): Value =>
  useSyncExternalStore(monitor.onChange, () =>
    selectValue(monitor.getReading()),
  );
