import {groupHistory} from './history';

const createRecord = (id, startedAt) => ({
  id,
  startedAt: `2027-01-${startedAt}:00.000Z`,
  utcOffsetMinutes: 0,
});
const createScan = (id, startedAt, roomCheckId = null) => ({
  ...createRecord(id, startedAt),
  tool: 'wifi',
  roomCheckId,
});

const getGroupIds = (scans, roomChecks = []) =>
  groupHistory(scans, roomChecks, '2027-01-10').map(
    ({isToday, roomCheck, scans: groupScans}) => [
      isToday,
      roomCheck?.id ?? null,
      groupScans.map(({id}) => id),
    ],
  );

test('scans are split into today and earlier', () => {
  expect(
    getGroupIds([
      createScan('a', '10T09:00'),
      createScan('b', '10T00:00'),
      createScan('c', '09T23:59'),
    ]),
  ).toEqual([
    [true, null, ['a', 'b']],
    [false, null, ['c']],
  ]);
});

test('a room check is grouped with its scans', () => {
  const scans = [
    createScan('a', '10T09:00'),
    createScan('b', '10T08:05', 'check'),
    createScan('c', '10T07:00'),
  ];

  expect(getGroupIds(scans, [createRecord('check', '10T08:00')])).toEqual([
    [true, null, ['a']],
    [true, 'check', ['b']],
    [true, null, ['c']],
  ]);
});

test('a scan of a deleted room check is listed on its own', () => {
  expect(getGroupIds([createScan('a', '10T09:00', 'deleted')])).toEqual([
    [true, null, ['a']],
  ]);
});
