const nativeModule = {
  isAvailable: jest.fn(),
  setUpdateInterval: jest.fn(),
  startUpdates: jest.fn(),
  stopUpdates: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const onSample = jest.fn();
const onUnavailable = jest.fn();
let magnetometer;
let emitSample;

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

// The library reads its native module on import, and caches the availability.
beforeEach(() => {
  jest.resetModules();
  jest.clearAllMocks();
  nativeModule.isAvailable.mockResolvedValue(true);
  const {DeviceEventEmitter, NativeModules} = require('react-native');
  NativeModules.RNSensorsMagnetometer = nativeModule;
  ({magnetometer} = require('./magnetometer'));
  emitSample = () =>
    DeviceEventEmitter.emit('RNSensorsMagnetometer', {
      x: 1,
      y: 2,
      z: 3,
      timestamp: 4,
    });
});

test('subscribe sets a 50 ms interval before the sensor starts', () => {
  magnetometer.subscribe(onSample, onUnavailable);

  expect(nativeModule.setUpdateInterval).toHaveBeenCalledWith(50);
  expect(nativeModule.startUpdates).not.toHaveBeenCalled();
});

test('each sample is delivered as a field', async () => {
  magnetometer.subscribe(onSample, onUnavailable);
  await flushPromises();
  emitSample();
  emitSample();

  expect(onSample.mock.calls).toEqual([
    [{x: 1, y: 2, z: 3}],
    [{x: 1, y: 2, z: 3}],
  ]);
});

test('unsubscribing stops the sensor', async () => {
  const unsubscribe = magnetometer.subscribe(onSample, onUnavailable);
  await flushPromises();
  emitSample();
  unsubscribe();

  expect(nativeModule.stopUpdates).toHaveBeenCalledTimes(1);
});

test('unsubscribing before the sensor has started stops it at its first sample', async () => {
  magnetometer.subscribe(onSample, onUnavailable)();
  await flushPromises();
  emitSample();

  expect(nativeModule.stopUpdates).toHaveBeenCalledTimes(1);
  expect(onSample).not.toHaveBeenCalled();
});

test('a missing sensor is reported to every subscriber, also a later one', async () => {
  nativeModule.isAvailable.mockRejectedValue(
    new Error('No magnetometer found'),
  );
  magnetometer.subscribe(onSample, onUnavailable);
  await flushPromises();
  magnetometer.subscribe(onSample, onUnavailable);
  await flushPromises();

  expect(onUnavailable).toHaveBeenCalledTimes(2);
});
