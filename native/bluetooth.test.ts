const nativeModule = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  createClient: jest.fn(),
  state: jest.fn(),
  startDeviceScan: jest.fn(async () => {}),
  stopDeviceScan: jest.fn(async () => {}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
let bluetooth;
let reactNative;

const createListener = () => ({
  onStart: jest.fn(),
  onAdvertisement: jest.fn(),
  onError: jest.fn(),
});

const emitNativeEvent = (eventName, event) =>
  reactNative.DeviceEventEmitter.emit(eventName, event);

const emitDevice = fields =>
  emitNativeEvent('ScanEvent', [
    null,
    {
      id: 'AA:BB',
      name: null,
      localName: null,
      rssi: -60,
      txPowerLevel: null,
      manufacturerData: null,
      serviceUUIDs: null,
      serviceData: null,
      ...fields,
    },
  ]);

const emitError = errorCode =>
  emitNativeEvent('ScanEvent', [JSON.stringify({errorCode}), null]);

const exhaustAndroidStarts = () => {
  reactNative.Platform.OS = 'android';
  for (let index = 0; index < 5; index++) {
    bluetooth.scan(createListener())();
  }
};

// The library reads its native module on import, and the adapter counts its starts.
beforeEach(() => {
  jest.useFakeTimers();
  jest.resetModules();
  jest.clearAllMocks();
  reactNative = require('react-native');
  reactNative.NativeModules.BlePlx = nativeModule;
  ({bluetooth} = require('./bluetooth'));
});

test('importing the adapter creates no client, which would prompt on iOS', () => {
  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

test('getState waits until the state is known', async () => {
  nativeModule.state.mockResolvedValue('Unknown');
  const state = bluetooth.getState();
  await jest.advanceTimersByTimeAsync(0);
  emitNativeEvent('StateChangeEvent', 'PoweredOff');

  expect(await state).toBe('poweredOff');
});

test('scan asks for duplicates at low latency, without a filter', () => {
  bluetooth.scan(createListener());

  expect(nativeModule.startDeviceScan).toHaveBeenCalledWith(null, {
    allowDuplicates: true,
    scanMode: 2,
  });
});

test('a packet is delivered with its local name and hexadecimal data', () => {
  const listener = createListener();
  bluetooth.scan(listener);
  emitDevice({
    name: 'Cached',
    localName: 'Advertised',
    manufacturerData: 'TAACFQ==',
    serviceData: {uuid: 'QAE='},
  });

  expect(listener.onAdvertisement).toHaveBeenCalledWith({
    deviceId: 'AA:BB',
    name: 'Advertised',
    rssi: -60,
    txPowerLevel: null,
    manufacturerDataHex: '4c000215',
    serviceUuids: [],
    serviceDataHex: {uuid: '4001'},
  });
});

test('a second listener joins the running native scan', () => {
  const listener = createListener();
  bluetooth.scan(createListener());
  bluetooth.scan(listener);
  emitDevice({});

  expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(1);
  expect(listener.onStart).toHaveBeenCalledTimes(1);
  expect(listener.onAdvertisement).toHaveBeenCalledTimes(1);
});

test('the native scan stops with its last listener', () => {
  const stopFirst = bluetooth.scan(createListener());
  const stopSecond = bluetooth.scan(createListener());
  stopFirst();
  expect(nativeModule.stopDeviceScan).not.toHaveBeenCalled();
  stopSecond();

  expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test.each([
  [100, 'unsupported'],
  [101, 'unauthorized'],
  [102, 'poweredOff'],
  [600, 'scanFailed'],
  [601, 'locationOff'],
])('error code %i is reported as %s', (errorCode, problem) => {
  const listener = createListener();
  bluetooth.scan(listener);
  emitError(errorCode);

  expect(listener.onError.mock.calls).toEqual([[problem]]);
});

test('a scan after an error receives each packet once', () => {
  const listener = createListener();
  bluetooth.scan(createListener());
  emitError(102);
  bluetooth.scan(listener);
  emitDevice({});

  expect(listener.onAdvertisement).toHaveBeenCalledTimes(1);
});

test('on Android a sixth start waits for the 30 s window to pass', () => {
  const listener = createListener();
  exhaustAndroidStarts();
  bluetooth.scan(listener);
  jest.advanceTimersByTime(30_000);
  expect(listener.onStart).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1000);

  expect(listener.onStart).toHaveBeenCalledTimes(1);
});

test('a delayed start is cancelled when its listener leaves', () => {
  exhaustAndroidStarts();
  bluetooth.scan(createListener())();
  jest.advanceTimersByTime(31_000);

  expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(5);
});
