// The fixture is what a released app stored. Never edit it: a format change adds a migration and a new fixture.
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {scanTools} from '../domain/scans/scanResult';
import {selectScanSummaries} from '../store/scans';
import {loadScan, loadScans, saveScan} from '../store/scanThunks';
import {createAppStore} from '../store/store';
import storedRecords from './fixtures/storageVersion1.json';

let phone;
let store;

beforeEach(async () => {
  phone = createFakeServices();
  for (const [key, record] of Object.entries(storedRecords)) {
    await phone.keyValueStorage.setItem(key, JSON.stringify(record));
  }
  const app = createAppStore(phone);
  await app.rehydration;
  store = app.store;
});

test('History lists every version 1 scan', async () => {
  await store.dispatch(loadScans());

  expect(selectScanSummaries(store.getState()).map(({id}) => id)).toEqual([
    'magnetic',
    'ai',
    'ir',
    'lens',
    'bluetooth',
    'wifi',
  ]);
});

test.each(scanTools)('a version 1 %s scan opens whole', async tool => {
  const {summary, result, userOwnedDeviceIds} = storedRecords[`scan:${tool}`];

  expect(await store.dispatch(loadScan(tool))).toEqual({
    ...summary,
    result,
    userOwnedDeviceIds,
  });
});

test.each(scanTools)(
  'a %s scan is written in the version 1 format',
  async tool => {
    await store.dispatch(loadScan(tool));
    await phone.keyValueStorage.removeItem(`scan:${tool}`);
    await store.dispatch(saveScan(tool));

    expect(
      JSON.parse(await phone.keyValueStorage.getItem(`scan:${tool}`)),
    ).toEqual(storedRecords[`scan:${tool}`]);
  },
);

test('version 1 settings are restored', () => {
  expect(store.getState().settings).toMatchObject({
    vibrate: false,
    spikeThresholdUt: 25,
    appearance: 'light',
    hasAcceptedUpload: true,
  });
});

test('the version 1 account and entitlement are restored', () => {
  expect(store.getState().access).toMatchObject({
    account: {trialEndsAt: '2027-01-04T12:00:00.000Z'},
    passEndsAt: '2027-01-10T21:30:00.000Z',
    lastPassDate: '2027-01-10',
    proExpiresAt: '2027-02-10T21:00:00.000Z',
    aiAnalysisTimesMs: [1799613840000],
  });
});
