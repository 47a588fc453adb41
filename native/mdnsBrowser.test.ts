import {DeviceEventEmitter, NativeModules} from 'react-native';

const nativeModule = {scan: jest.fn(), stop: jest.fn()};
// The library reads its native module on import.
NativeModules.RNZeroconf = nativeModule;
const {mdnsBrowser} = require('./mdnsBrowser');

const onService = jest.fn();
const onError = jest.fn();
let stopBrowsing;

const emitForFirstType = (eventName, fields) =>
  DeviceEventEmitter.emit(eventName, {
    scanId: nativeModule.scan.mock.calls[0][0],
    ...fields,
  });

beforeEach(() => {
  jest.clearAllMocks();
  stopBrowsing = mdnsBrowser.browse(
    ['_rtsp._tcp', '_miio._udp'],
    onService,
    onError,
  );
});

afterEach(() => stopBrowsing());

test('browse starts one native scan per type, without underscores', () => {
  expect(nativeModule.scan.mock.calls.map(call => call.slice(1, 3))).toEqual([
    ['rtsp', 'tcp'],
    ['miio', 'udp'],
  ]);
});

test('a resolved service is reported once, with its type and IPv4 addresses', () => {
  emitForFirstType('RNZeroconfResolved', {
    name: 'Hall',
    host: 'hall.local.',
    addresses: ['fe80::1', '192.168.1.64'],
    txt: {path: '/live'},
  });

  expect(onService.mock.calls).toEqual([
    [
      {
        type: '_rtsp._tcp',
        name: 'Hall',
        hostname: 'hall.local.',
        ips: ['192.168.1.64'],
        txt: {path: '/live'},
      },
    ],
  ]);
});

test('the service of the Local Network check is not reported', () => {
  emitForFirstType('RNZeroconfResolved', {name: 'rnzeroconf-1A2B3C4D'});

  expect(onService).not.toHaveBeenCalled();
});

test('a failed browse is reported as an error', () => {
  emitForFirstType('RNZeroconfError', {message: 'Policy denied', code: -65570});

  expect(onError).toHaveBeenCalledTimes(1);
});

test('one service that does not resolve is not an error', () => {
  emitForFirstType('RNZeroconfError', {code: 'TIMEOUT', serviceName: 'Hall'});

  expect(onError).not.toHaveBeenCalled();
});

test('stopping ends every native scan and removes the listeners', () => {
  stopBrowsing();

  expect(nativeModule.stop).toHaveBeenCalledTimes(2);
  expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
});
