import type {Scenario} from './scenario';

const PASS_PERIOD_MS = 9000;
const PASS_PEAK_TIME_MS = 7000;
const PASS_WIDTH_MS = 1300;
const PASS_PEAK_UT = 40;

/** One pass over a magnet in each period, with some sensor noise. */
const getMagnetPassUt = (elapsedMs: number) => {
  const offset =
    ((elapsedMs % PASS_PERIOD_MS) - PASS_PEAK_TIME_MS) / PASS_WIDTH_MS;
  return PASS_PEAK_UT * Math.exp(-(offset ** 2)) + Math.sin(elapsedMs / 70);
};

export const magneticScenarios: Record<string, Scenario> = {
  magnet: {
    title: 'Magnetic: passing over a magnet',
    setUp: ({magnetometer}) =>
      (magnetometer.getDisturbanceUt = getMagnetPassUt),
  },
  'magnetometer-no-signal': {
    title: 'Magnetic: the sensor gives no reading',
    setUp: ({magnetometer}) => (magnetometer.getDisturbanceUt = () => NaN),
  },
  'no-magnetometer': {
    title: 'No magnetic sensor',
    setUp: ({magnetometer}) => (magnetometer.isAvailable = false),
  },
};
