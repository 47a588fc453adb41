import {preserveOrder, sortDevices} from './sortDevices';

const devices = [
  {id: 'speaker', flag: null, distanceM: 1},
  {id: 'camera', flag: 'camera_like', distanceM: 9},
  {id: 'unknown', flag: 'unknown', distanceM: 4},
];

const getIds = sortedDevices => sortedDevices.map(({id}) => id);

test.each([
  ['flaggedFirst', ['camera', 'unknown', 'speaker']],
  ['nearestFirst', ['speaker', 'unknown', 'camera']],
])('sortDevices orders by %s', (sortOrder, expectedIds) => {
  expect(
    getIds(sortDevices({userOwnedDeviceIds: []}, devices, sortOrder)),
  ).toEqual(expectedIds);
});

test('a user-owned camera sorts like an unflagged device', () => {
  expect(
    getIds(
      sortDevices({userOwnedDeviceIds: ['camera']}, devices, 'flaggedFirst'),
    ),
  ).toEqual(['unknown', 'speaker', 'camera']);
});

test('preserveOrder keeps the previous order and appends new devices', () => {
  expect(
    getIds(preserveOrder(devices, [{id: 'unknown'}, {id: 'camera'}])),
  ).toEqual(['unknown', 'camera', 'speaker']);
});
