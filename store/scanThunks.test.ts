import {createFakeServices} from '../dev/fakes/createFakeServices';
import {blankJpegBase64} from '../dev/fakes/FakeViewCapture';
import {sampleResults, seedScan} from '../dev/fakes/sampleScans';
import {seedAccount} from '../dev/fakes/seedStorage';
import {
  selectOpenScan,
  selectScansLoadStatus,
  selectScanSummaries,
  selectUnreadableScanIds,
} from './scans';
import {
  deleteAllScans,
  deleteScans,
  loadScan,
  loadScans,
  renameScan,
  saveScan,
} from './scanThunks';
import {startScan} from './startScan';
import {createAppStore} from './store';

let phone;

beforeEach(async () => {
  phone = createFakeServices();
  phone.permissions.answers.location = false;
  await seedAccount(phone);
});

const launchStore = async () => {
  phone.disk.remainingWriteCount = Infinity;
  const {store, persistor, rehydration} = createAppStore(phone);
  await rehydration;
  await persistor.flush();
  await store.dispatch(loadScans());
  await new Promise(setImmediate);
  return store;
};

const getTitles = store =>
  selectScanSummaries(store.getState()).map(({title}) => title);

/** What a relaunch finds: the number of scans and of images. */
const countStoredItems = async () => {
  const store = await launchStore();
  return {
    scanCount: getTitles(store).length,
    imageCount: (await phone.imageStorage.listFileNames()).length,
  };
};

const saveLensScan = async store => {
  const runningScan = await store.dispatch(
    startScan({result: sampleResults.lens}),
  );
  await runningScan.finish({imageBase64: blankJpegBase64});
  return runningScan.id;
};

test.each([
  [0, {scanCount: 0, imageCount: 0}],
  [1, {scanCount: 0, imageCount: 0}],
  [2, {scanCount: 1, imageCount: 1}],
])(
  'a kill after %i writes of a save leaves a consistent History',
  async (writeCount, expected) => {
    const store = await launchStore();
    phone.disk.remainingWriteCount = writeCount;
    await saveLensScan(store);

    expect(await countStoredItems()).toEqual(expected);
  },
);

test.each([
  [0, {scanCount: 1, imageCount: 1}],
  [1, {scanCount: 0, imageCount: 0}],
  [2, {scanCount: 0, imageCount: 0}],
])(
  'a kill after %i writes of a deletion leaves a consistent History',
  async (writeCount, expected) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const {id} = await seedScan(phone, 'lens');
    const store = await launchStore();
    phone.disk.remainingWriteCount = writeCount;
    await store.dispatch(deleteScans([id])).catch(() => {});

    expect(await countStoredItems()).toEqual(expected);
  },
);

test.each([
  [0, 'Old'],
  [1, 'New'],
])(
  'a kill after %i writes of a rename leaves the title %s',
  async (writeCount, expectedTitle) => {
    const {id} = await seedScan(phone, 'wifi', {title: 'Old', isRenamed: true});
    const store = await launchStore();
    await store.dispatch(loadScan(id));
    phone.disk.remainingWriteCount = writeCount;
    await store.dispatch(renameScan(id, 'New'));

    expect(getTitles(await launchStore())).toEqual([expectedTitle]);
  },
);

test('a retried save writes the image that the failed save could not', async () => {
  const store = await launchStore();
  phone.disk.remainingWriteCount = 0;
  const scanId = await saveLensScan(store);
  phone.disk.remainingWriteCount = Infinity;
  await store.dispatch(saveScan(scanId));

  expect(await countStoredItems()).toEqual({scanCount: 1, imageCount: 1});
});

test('a failed deletion keeps the scan in History', async () => {
  const {id} = await seedScan(phone, 'wifi');
  const store = await launchStore();
  phone.disk.remainingWriteCount = 0;

  await expect(store.dispatch(deleteScans([id]))).rejects.toThrow();
  expect(getTitles(store)).toHaveLength(1);
});

test('a change during a deletion does not bring the scan back', async () => {
  const store = await launchStore();
  const scanId = await saveLensScan(store);
  await Promise.all([
    store.dispatch(deleteScans([scanId])),
    store.dispatch(renameScan(scanId, 'Late')),
  ]);

  expect(await countStoredItems()).toEqual({scanCount: 0, imageCount: 0});
});

test('deleting a scan removes its image and the shared copies', async () => {
  const {id} = await seedScan(phone, 'lens');
  const store = await launchStore();
  await phone.sharing.share({
    message: '',
    file: {fileName: 'a.jpg', mimeType: 'image/jpeg', base64: ''},
  });
  await store.dispatch(deleteScans([id]));

  expect(await phone.imageStorage.listFileNames()).toEqual([]);
  expect(phone.sharing.temporaryFiles).toEqual([]);
});

test.each([
  ['truncated JSON', '{"schemaVersion":1,"summ'],
  ['null', 'null'],
  ['no summary', '{"schemaVersion":1}'],
  ['an incomplete summary', '{"schemaVersion":1,"summary":{"id":"bad"}}'],
  ['a later schema version', '{"schemaVersion":2}'],
])(
  'a record with %s is listed as unreadable, is kept and affects no other',
  async (_description, json) => {
    await seedScan(phone, 'wifi');
    await phone.keyValueStorage.setItem('scan:bad', json);
    const store = await launchStore();

    expect(selectUnreadableScanIds(store.getState())).toEqual(['bad']);
    expect(getTitles(store)).toHaveLength(1);
    expect(await phone.keyValueStorage.getItem('scan:bad')).toBe(json);
  },
);

test('the image of an unreadable record is kept', async () => {
  const {id} = await seedScan(phone, 'lens');
  await phone.keyValueStorage.setItem(`scan:${id}`, '{');

  expect(await countStoredItems()).toEqual({scanCount: 0, imageCount: 1});
});

test('a scan with invalid details is listed but does not open', async () => {
  const {id} = await seedScan(phone, 'wifi');
  const record = JSON.parse(await phone.keyValueStorage.getItem(`scan:${id}`));
  await phone.keyValueStorage.setItem(
    `scan:${id}`,
    JSON.stringify({...record, result: {tool: 'wifi', devices: [{}]}}),
  );
  const store = await launchStore();

  expect(getTitles(store)).toHaveLength(1);
  expect(await store.dispatch(loadScan(id))).toBeNull();
});

test('a failed read of the storage deletes no image', async () => {
  await seedScan(phone, 'lens');
  phone.keyValueStorage.getAllKeys = () =>
    Promise.reject(new Error('I/O error'));
  const store = await launchStore();

  expect(selectScansLoadStatus(store.getState())).toBe('failed');
  expect(await phone.imageStorage.listFileNames()).toHaveLength(1);
});

test('deleteAllScans removes unreadable records too', async () => {
  await seedScan(phone, 'lens');
  await phone.keyValueStorage.setItem('scan:bad', '{');
  const store = await launchStore();
  await store.dispatch(deleteAllScans());

  expect(
    (await phone.keyValueStorage.getAllKeys()).filter(key =>
      key.startsWith('scan:'),
    ),
  ).toEqual([]);
});

test('deleteAllScans leaves a running scan running', async () => {
  const store = await launchStore();
  const {id} = await store.dispatch(startScan({result: sampleResults.wifi}));
  await store.dispatch(deleteAllScans());

  expect(selectOpenScan(store.getState(), id).saveStatus).toBe('draft');
});
