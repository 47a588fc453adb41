import {createFakeServices} from '../dev/fakes/createFakeServices';
import {seedScan} from '../dev/fakes/sampleScans';
import {
  roomChecksSlice,
  selectReportDraft,
  selectRoomChecks,
  selectUnreadableRoomCheckIds,
} from './roomChecks';
import {
  deleteAllRoomChecks,
  deleteRoomCheckRecords,
  deleteRoomCheckWithScans,
  loadRoomChecks,
  renameRoomCheck,
  updateRoomCheck,
} from './roomCheckThunks';
import {selectScanSummaries} from './scans';
import {loadScans} from './scanThunks';
import {createAppStore} from './store';

/** Records in this format exist on phones. A change to it needs a new `schemaVersion`. */
const STORED_RECORD =
  '{"schemaVersion":1,"roomCheck":{"id":"a","title":"Room 12","isRenamed":true,"startedAt":"2027-01-10T21:42:00.000Z","utcOffsetMinutes":60,"place":{"lat":38.7114,"lon":-9.1301,"neighbourhood":"Alfama","district":null,"city":"Lisbon","country":"Portugal","countryCode":"PT"},"note":"Faces the bed","answers":{"ir":"skipped","smokeAlarm":"nothingNoticed","clock":"noticed","vents":"skipped"}}}';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = createFakeServices();
  await phone.keyValueStorage.setItem('roomCheck:a', STORED_RECORD);
});

afterEach(() => jest.clearAllTimers());

const launchStore = async () => {
  const {store} = createAppStore(phone);
  await store.dispatch(loadScans());
  await store.dispatch(loadRoomChecks());
  return store;
};

test('the stored format is read', async () => {
  const store = await launchStore();

  expect(selectRoomChecks(store.getState())).toMatchObject([
    {
      id: 'a',
      title: 'Room 12',
      utcOffsetMinutes: 60,
      place: {city: 'Lisbon'},
      note: 'Faces the bed',
      answers: {ir: 'skipped', clock: 'noticed'},
    },
  ]);
});

test('the stored format is written', async () => {
  const store = await launchStore();
  await store.dispatch(renameRoomCheck('a', 'Room 14'));

  expect(await phone.keyValueStorage.getItem('roomCheck:a')).toBe(
    STORED_RECORD.replace('Room 12', 'Room 14'),
  );
});

test.each([
  ['truncated', STORED_RECORD.slice(0, 80)],
  ['newer', STORED_RECORD.replace('"schemaVersion":1', '"schemaVersion":2')],
  [
    'mistyped',
    STORED_RECORD.replace('"ir":"skipped"', '"ir":"nothingNoticed"'),
  ],
])(
  'a %s record is kept as unreadable and affects no other',
  async (_name, json) => {
    await phone.keyValueStorage.setItem('roomCheck:b', json);
    const store = await launchStore();

    expect(selectUnreadableRoomCheckIds(store.getState())).toEqual(['b']);
    expect(selectRoomChecks(store.getState())).toHaveLength(1);
    expect(await phone.keyValueStorage.getItem('roomCheck:b')).toBe(json);
  },
);

test('a change during a deletion does not restore the record', async () => {
  const store = await launchStore();
  await Promise.all([
    store.dispatch(deleteRoomCheckRecords(['a'])),
    store.dispatch(updateRoomCheck('a', {note: 'Late'})),
  ]);

  expect(await phone.keyValueStorage.getItem('roomCheck:a')).toBeNull();
});

test.each([
  [0, 1, 1],
  [1, 1, 0],
  [2, 0, 0],
])(
  'a kill after %i writes of a deletion leaves %i room checks and %i scans',
  async (writeCount, roomCheckCount, scanCount) => {
    await seedScan(phone, 'wifi', {roomCheckId: 'a'});
    const store = await launchStore();
    phone.disk.remainingWriteCount = writeCount;
    await store.dispatch(deleteRoomCheckWithScans('a')).catch(() => {});
    const state = (await launchStore()).getState();

    expect(selectRoomChecks(state)).toHaveLength(roomCheckCount);
    expect(selectScanSummaries(state)).toHaveLength(scanCount);
  },
);

test('deleting with its scans leaves other scans alone', async () => {
  await seedScan(phone, 'wifi', {roomCheckId: 'a'});
  await seedScan(phone, 'bluetooth');
  const store = await launchStore();
  await store.dispatch(deleteRoomCheckWithScans('a'));

  expect(selectScanSummaries(store.getState())).toMatchObject([
    {tool: 'bluetooth'},
  ]);
});

test('deleting a room check removes the shared copies of reports', async () => {
  const store = await launchStore();
  await phone.sharing.share({message: '', file: {fileName: 'report.pdf'}});
  await store.dispatch(deleteRoomCheckRecords(['a']));

  expect(phone.sharing.temporaryFiles).toEqual([]);
});

test('deleting all room checks also removes unreadable records', async () => {
  await phone.keyValueStorage.setItem('roomCheck:b', '{');
  const store = await launchStore();
  await store.dispatch(deleteAllRoomChecks());

  expect(phone.disk.listNames('items/roomCheck:')).toEqual([]);
});

test('deleting all room checks clears the report draft', async () => {
  const store = await launchStore();
  store.dispatch(roomChecksSlice.actions.updateReportDraft({note: 'Private'}));
  await store.dispatch(deleteAllRoomChecks());

  expect(selectReportDraft(store.getState())).toEqual({roomName: '', note: ''});
});
