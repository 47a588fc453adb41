import {FakeAppLifecycle} from '../../dev/fakes/FakeAppLifecycle';
import {FakeBluetooth} from '../../dev/fakes/FakeBluetooth';
import {FakeClock} from '../../dev/fakes/FakeClock';
import {createAdvertisement} from '../../dev/fakes/sampleAdvertisers';
import {scanBluetooth} from './scanBluetooth';

const onProgress = jest.fn();
const onEnd = jest.fn();
let services;

const startScan = () => scanBluetooth(services, {onProgress, onEnd});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.clearAllTimers();
  const clock = new FakeClock();
  services = {
    clock,
    appLifecycle: new FakeAppLifecycle(),
    bluetooth: new FakeBluetooth(clock),
  };
  services.bluetooth.advertisers = [createAdvertisement({name: 'Speaker'})];
});

test('a scan completes after 30 s and leaves no timer', () => {
  startScan();
  jest.advanceTimersByTime(29_999);
  expect(onEnd).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  expect(onEnd.mock.calls).toMatchObject([
    [{status: 'complete', devices: [{name: 'Speaker'}]}],
  ]);
  expect(jest.getTimerCount()).toBe(0);
});

test('the countdown begins when the radio is listening', () => {
  services.bluetooth.startDelayMs = 10_000;
  startScan();
  jest.advanceTimersByTime(12_000);

  expect(onProgress).toHaveBeenLastCalledWith(expect.anything(), 28);
});

test('stopping twice ends the scan once', () => {
  const stopScan = startScan();
  stopScan();
  stopScan();

  expect(onEnd.mock.calls).toEqual([
    [{status: 'stopped', limitations: [], devices: []}],
  ]);
});

test('going to the background stops the radio and keeps the devices', () => {
  startScan();
  jest.advanceTimersByTime(1000);
  services.appLifecycle.setInForeground(false);

  expect(services.bluetooth.isScanning()).toBe(false);
  expect(onEnd.mock.calls).toMatchObject([
    [{limitations: ['appBackgrounded'], devices: [{name: 'Speaker'}]}],
  ]);
});

test('a scan that starts in the background ends at once', () => {
  services.appLifecycle.setInForeground(false);
  startScan();

  expect(services.bluetooth.isScanning()).toBe(false);
});

test('a full scan that hears no device reports that as a limitation', () => {
  services.bluetooth.advertisers = [];
  startScan();
  jest.advanceTimersByTime(30_000);

  expect(onEnd.mock.calls).toMatchObject([
    [{limitations: ['noAdvertisements']}],
  ]);
});
