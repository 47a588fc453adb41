import {createAdvertisement} from '../../dev/fakes/sampleAdvertisers';
import {DeviceTable} from './DeviceTable';

const createBeaconPayload = txPowerHex =>
  `4c000215${'00'.repeat(20)}${txPowerHex}`;

const mergePackets = (...packets) => {
  const table = new DeviceTable();
  packets.forEach((fields, index) => {
    table.addAdvertisement(createAdvertisement(fields), index * 100);
    table.getDevices();
  });
  return table.getDevices();
};

test('packets of one device merge, and a missing field erases nothing', () => {
  expect(
    mergePackets(
      {name: 'Speaker'},
      {manufacturerDataHex: '2d01', txPowerLevel: 0},
      {},
    ),
  ).toMatchObject([{name: 'Speaker', manufacturerId: 301, txPower: -59}]);
});

test('a later name replaces the unknown flag', () => {
  expect(mergePackets({}, {name: 'GoPro 1'})).toMatchObject([
    {flag: 'camera_like'},
  ]);
});

test('a camera stays flagged when a later packet has another payload', () => {
  expect(
    mergePackets(
      {manufacturerDataHex: '2d010300'},
      {manufacturerDataHex: '2d010900'},
    ),
  ).toMatchObject([{flag: 'camera_like'}]);
});

test('a complete name is preferred to a later shortened one', () => {
  expect(mergePackets({name: 'Nest Cam'}, {name: 'Nest'})).toMatchObject([
    {name: 'Nest Cam'},
  ]);
});

test('a name loses its control and direction characters', () => {
  expect(mergePackets({name: 'a\u202Eb\u0000'})).toMatchObject([{name: 'ab'}]);
});

test('a blank name counts as no name', () => {
  expect(mergePackets({name: '  '})).toMatchObject([
    {name: null, flag: 'unknown'},
  ]);
});

test.each([127, 0, NaN, null])('an RSSI of %p is dropped', rssi => {
  expect(mergePackets({rssi: -70}, {rssi})).toMatchObject([{rssi: -70}]);
});

test('a device without any valid RSSI is not listed', () => {
  expect(mergePackets({rssi: 127})).toEqual([]);
});

test('one outlier of 20 dB moves the RSSI by 1 dB', () => {
  const packets = Array(30).fill({rssi: -70});
  expect(mergePackets(...packets, {rssi: -50})).toMatchObject([{rssi: -69}]);
});

test.each([
  ['defaults to −59', {}, null, 10],
  ['is the advertised level minus 59', {txPowerLevel: 12}, -47, 30.2],
  ['ignores an impossible level', {txPowerLevel: 127}, null, 10],
  [
    'is an iBeacon’s own value',
    {txPowerLevel: 12, manufacturerDataHex: createBeaconPayload('ac')},
    -84,
    1,
  ],
  [
    'ignores an uncalibrated iBeacon',
    {manufacturerDataHex: createBeaconPayload('fd')},
    null,
    10,
  ],
])('txPower %s', (_description, fields, txPower, distanceM) => {
  expect(mergePackets({rssi: -84, ...fields})).toMatchObject([
    {txPower, distanceM},
  ]);
});

test('the distance is at least 0.1 m', () => {
  expect(mergePackets({rssi: -10})).toMatchObject([{distanceM: 0.1}]);
});
