import {
  sampleResults,
  sampleUnknownBleDevice,
} from '../../dev/fakes/sampleScans';
import {countFlags} from './flags';

const countResultFlags = (result, userOwnedDeviceIds = []) =>
  countFlags({result, userOwnedDeviceIds});

test.each([
  ['wifi', {flagCount: 1, hasCameraEvidence: true}],
  ['bluetooth', {flagCount: 1, hasCameraEvidence: false}],
  ['lens', {flagCount: 1, hasCameraEvidence: true}],
  ['ir', {flagCount: 0, hasCameraEvidence: false}],
  ['ai', {flagCount: 1, hasCameraEvidence: false}],
  ['magnetic', {flagCount: 2, hasCameraEvidence: false}],
])('countFlags totals the sample %s result', (tool, expected) => {
  expect(countResultFlags(sampleResults[tool])).toEqual(expected);
});

test('a camera-like Bluetooth device is camera evidence', () => {
  const devices = [
    sampleUnknownBleDevice,
    {...sampleUnknownBleDevice, id: 'b', flag: 'camera_like'},
  ];

  expect(countResultFlags({tool: 'bluetooth', devices})).toEqual({
    flagCount: 2,
    hasCameraEvidence: true,
  });
});

test('a user-owned device is not counted', () => {
  expect(countResultFlags(sampleResults.wifi, ['192.168.1.64'])).toEqual({
    flagCount: 0,
    hasCameraEvidence: false,
  });
});
