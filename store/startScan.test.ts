import {createFakeServices} from '../dev/fakes/createFakeServices';
import {sampleResults} from '../dev/fakes/sampleScans';
import {seedAccount} from '../dev/fakes/seedStorage';
import {createScanRepository} from './scanRepository';
import {selectScanSummaries} from './scans';
import {deleteScans, renameScan} from './scanThunks';
import {startScan} from './startScan';
import {createAppStore} from './store';

const FIX_DELAY_MS = 5000;

let phone;
let store;

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-01-10T21:42:00Z')});
  phone = createFakeServices();
  phone.clock.utcOffsetMinutes = 60;
  phone.geolocation.fixDelayMs = FIX_DELAY_MS;
  await seedAccount(phone);
  const app = createAppStore(phone);
  await app.rehydration;
  store = app.store;
});

const startWifiScan = (request = {}) =>
  store.dispatch(startScan({result: sampleResults.wifi, ...request}));

const saveShortScan = async () => {
  const runningScan = await startWifiScan();
  await jest.advanceTimersByTimeAsync(1500);
  await runningScan.finish({});
  return runningScan.id;
};

const readStoredScan = id => createScanRepository(phone).loadScan(id);

test('a scan is saved with its start time, real duration and network name', async () => {
  expect(await readStoredScan(await saveShortScan())).toMatchObject({
    startedAt: '2027-01-10T21:42:00.000Z',
    utcOffsetMinutes: 60,
    durationSec: 1.5,
    networkName: 'Casa Alfama Guest',
  });
});

test('setting the clock during a scan does not change its duration', async () => {
  const runningScan = await startWifiScan();
  phone.clock.timeShiftMs = -3_600_000;
  await jest.advanceTimersByTimeAsync(2000);
  await runningScan.finish({});

  expect((await readStoredScan(runningScan.id)).durationSec).toBe(2);
});

test('a scan does not wait for the location fix', async () => {
  expect(await readStoredScan(await saveShortScan())).toMatchObject({
    place: null,
    title: 'Wi-Fi · Scan · 22:42',
  });
});

test('a late fix is added to the saved scan and its title', async () => {
  const scanId = await saveShortScan();
  await jest.advanceTimersByTimeAsync(FIX_DELAY_MS);

  expect(await readStoredScan(scanId)).toMatchObject({
    place: {city: 'Lisbon'},
    title: 'Wi-Fi · Lisbon · 22:42',
  });
});

test('a late fix keeps the title that the user chose', async () => {
  const scanId = await saveShortScan();
  await store.dispatch(renameScan(scanId, 'Room 12'));
  await jest.advanceTimersByTimeAsync(FIX_DELAY_MS);

  expect(await readStoredScan(scanId)).toMatchObject({
    place: {city: 'Lisbon'},
    title: 'Room 12',
  });
});

test('a late fix does not bring a deleted scan back', async () => {
  const scanId = await saveShortScan();
  await store.dispatch(deleteScans([scanId]));
  await jest.advanceTimersByTimeAsync(FIX_DELAY_MS);

  expect(await readStoredScan(scanId)).toBeNull();
});

test('a running scan is not in History', async () => {
  await startWifiScan();

  expect(selectScanSummaries(store.getState())).toEqual([]);
});

test('a discarded scan cannot be finished', async () => {
  const runningScan = await startWifiScan();
  runningScan.discard();
  await runningScan.finish({});

  expect(await readStoredScan(runningScan.id)).toBeNull();
});

test('no scan starts without the permission of the tool', async () => {
  expect(
    await startWifiScan({requestPermissions: async () => false}),
  ).toBeNull();
});

test('no scan starts and nothing is requested after the trial', async () => {
  phone.clock.timeShiftMs = 72 * 3_600_000;

  expect(await startWifiScan()).toBeNull();
  expect(phone.permissions.requestedNames.size).toBe(0);
});
