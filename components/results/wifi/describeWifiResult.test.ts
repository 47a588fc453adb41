import {sampleCamera, sampleRouter} from '../../../dev/fakes/sampleScans';
import {describeDevice, describeFlagReason} from './describeDevice';
import {describeWifiResult} from './describeWifiResult';

const scan = {durationSec: 7, userOwnedDeviceIds: []};

const computer = {
  ...sampleRouter,
  ip: '192.168.1.5',
  vendor: null,
  kind: 'computer',
  streamPort: true,
  evidence: [{type: 'streamPort', detail: '554'}],
};

test('a camera is listed before a computer with a stream port', () => {
  expect(
    describeWifiResult(scan, {devices: [computer, sampleCamera]}).findings,
  ).toEqual([
    'Hikvision (192.168.1.64): It comes from a camera maker. It offers a video stream.',
    'Computer (192.168.1.5): A video port is open.',
  ]);
});

test('a stream port on a computer is explained as media sharing', () => {
  expect(
    describeFlagReason(computer, computer.evidence[0]).innocentExplanation,
  ).toBe(
    'This looks like a computer, and media sharing on Windows opens this port.',
  );
});

test('a camera is not titled by the name that it chose', () => {
  expect(
    describeDevice(scan, {...sampleCamera, friendlyName: 'Living room TV'})
      .title,
  ).toBe('Hikvision');
});
