import {FakeClock} from '../../dev/fakes/FakeClock';
import {FakeDevice} from '../../dev/fakes/FakeDevice';
import {FakeMagnetometer} from '../../dev/fakes/FakeMagnetometer';
import {MagneticMonitor} from './MagneticMonitor';

let services;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const clock = new FakeClock();
  services = {
    clock,
    device: new FakeDevice(),
    magnetometer: new FakeMagnetometer(clock),
  };
});

const disturbField = (disturbanceUt, durationMs) => {
  services.magnetometer.getDisturbanceUt = () => disturbanceUt;
  jest.advanceTimersByTime(durationMs);
};

const startMonitor = (settings = {}) => {
  const monitor = new MagneticMonitor(services, {
    vibrate: true,
    spikeThresholdUt: 15,
    ...settings,
  });
  monitor.start(() => {});
  return monitor;
};

const calibrateMonitor = settings => {
  const monitor = startMonitor(settings);
  disturbField(0, 3100);
  return monitor;
};

test('the baseline is the median of the first 3 s, which an outlier does not move', () => {
  const monitor = startMonitor();
  disturbField(500, 1000);
  disturbField(0, 2100);

  expect(monitor.getReading().baselineUt).toBeCloseTo(48);
});

test('there is no session before the calibration has ended', () => {
  const monitor = startMonitor();
  disturbField(0, 2900);

  expect(monitor.stop()).toBeNull();
});

test('a full turn of the phone is not a spike', () => {
  const monitor = calibrateMonitor({spikeThresholdUt: 5});
  disturbField(0, 7000);

  expect(monitor.stop().spikeCount).toBe(0);
});

test('the peak is the reading furthest from the baseline, also below it', () => {
  const monitor = calibrateMonitor();
  disturbField(20, 1000);
  disturbField(-30, 1000);

  expect(monitor.stop().peakUt).toBeCloseTo(18);
});

test('a lasting spike vibrates once a second', () => {
  calibrateMonitor();
  disturbField(40, 5000);

  expect(services.device.vibrationCount).toBe(5);
});

test('a spike is counted without vibration when vibration is off', () => {
  const monitor = calibrateMonitor({vibrate: false});
  disturbField(40, 1000);

  expect(monitor.stop().spikeCount).toBe(1);
  expect(services.device.vibrationCount).toBe(0);
});

test('the field of the vibration motor is ignored', () => {
  const monitor = calibrateMonitor();
  disturbField(20, 50);
  disturbField(200, 400);
  disturbField(0, 2000);

  expect(monitor.stop().peakUt).toBeCloseTo(68);
});

test.each([NaN, Infinity])('a sample of %p is dropped', disturbanceUt => {
  const monitor = calibrateMonitor();
  disturbField(disturbanceUt, 500);

  expect(monitor.stop().peakUt).toBeCloseTo(48);
});

test('the status is noSignal when samples stop arriving', () => {
  const monitor = calibrateMonitor();
  disturbField(NaN, 3000);

  expect(monitor.getReading().status).toBe('noSignal');
});

test('recalibrating measures a new baseline', () => {
  const monitor = calibrateMonitor();
  monitor.recalibrate();
  disturbField(30, 4000);

  expect(monitor.stop()).toMatchObject({
    baselineUt: expect.closeTo(78),
    spikeCount: 0,
  });
});

test('recalibrating keeps an earlier spike with its own baseline', () => {
  const monitor = calibrateMonitor();
  disturbField(40, 1000);
  monitor.recalibrate();
  disturbField(40, 4000);

  expect(monitor.stop()).toMatchObject({
    baselineUt: expect.closeTo(48),
    peakUt: expect.closeTo(88),
    spikeCount: 1,
  });
});

test('only the last 10 s of samples are kept', () => {
  const monitor = calibrateMonitor();
  disturbField(0, 60_000);

  expect(monitor.getReading().samples).toHaveLength(201);
});

test('stop leaves no timer', () => {
  calibrateMonitor().stop();

  expect(jest.getTimerCount()).toBe(0);
});
