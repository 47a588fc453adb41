import {describeBluetoothResult} from './describeBluetoothResult';

const devices = [
  {
    id: 'a',
    name: 'GoPro 1',
    vendor: 'GoPro',
    distanceM: 2,
    flag: 'camera_like',
    evidence: 'name',
  },
  {id: 'b', name: null, distanceM: 8.3, flag: 'unknown', evidence: null},
  {id: 'c', name: null, distanceM: 3, flag: 'unknown', evidence: null},
  {id: 'd', name: 'Speaker', distanceM: 1, flag: null, evidence: null},
];

const getFindings = userOwnedDeviceIds =>
  describeBluetoothResult({durationSec: 30, userOwnedDeviceIds}, {devices})
    .findings;

test('the findings list each camera and sum up the unknown devices', () => {
  expect(getFindings([])).toEqual([
    'GoPro 1 (GoPro · approx. 2.0 m): Its name suggests a camera.',
    '2 unknown devices (nearest approx. 3.0 m): No name and no known maker, which is usually harmless.',
  ]);
});

test('user-owned devices are not findings', () => {
  expect(getFindings(['a', 'b', 'c'])).toEqual([]);
});
