import {
  createAdvertisement,
  expandUuid,
} from '../../dev/fakes/sampleAdvertisers';
import {classifyDevice} from './classifyDevice';
import {DeviceProfile} from './DeviceProfile';

const classifyAdvertisement = fields => {
  const profile = new DeviceProfile();
  profile.addAdvertisement(createAdvertisement(fields));
  return classifyDevice(profile);
};

test.each([
  'GoPro 4821',
  'X4 7KQ2ZP',
  'OsmoAction4-1F2E',
  'ILCE-7M4',
  'EOSR6_1A2B3C',
  'Z_6_6012345',
  'X-T5',
  'RICOH GR IIIx',
  'RB Meta 00K2',
  'BlackVue900X-12AB',
  'Tapo_C200_1A2B',
  'eufyCam 2C',
  'IPC-A9-Setup',
  'HD_CAM01',
  'Spy camera clock',
  'Watch Cam',
  'Remote Cam',
  '智能摄像机',
])('the name %p is camera-like', name => {
  expect(classifyAdvertisement({name})).toMatchObject({
    flag: 'camera_like',
    evidence: 'name',
  });
});

test.each([
  'Cameron’s Bose',
  "Cam's JBL",
  'iPhone de Cam',
  'Toyota Camry',
  'TASCAM X8',
  'Camera Remote',
  'OsmoMobile6',
  'DJI Mic 2',
  'Insta360 Flow',
  'INSTAX-12345678',
  'Canon SELPHY CP1500',
  'eufy T9148',
  'Wyze Lock',
  'Tapo P110',
  'Nest Thermostat',
  'Oura Ring',
  'The Frame',
  'JBL GO 3',
  'X5 Stereo',
  'X-T30 Earbuds',
])('the name %p is not flagged', name => {
  expect(classifyAdvertisement({name}).flag).toBeNull();
});

test.each([
  ['payload', {manufacturerDataHex: '2d0103006500'}],
  ['service', {serviceUuids: [expandUuid('fea6')]}],
  ['service', {serviceDataHex: {[expandUuid('fea6')]: '01'}}],
  ['manufacturer', {manufacturerDataHex: '9903'}],
])('an unnamed camera is flagged by its %s', (evidence, fields) => {
  expect(classifyAdvertisement(fields)).toMatchObject({
    flag: 'camera_like',
    evidence,
  });
});

test.each([
  ['Sony', '2d010400'],
  ['DJI', 'aa08ff00'],
  ['Canon', 'a901'],
  ['Meta', '8e05'],
  ['Wyze', '7008'],
])(
  'the identifier of %s, which makes many products, only names the vendor',
  (vendor, manufacturerDataHex) => {
    expect(classifyAdvertisement({manufacturerDataHex})).toMatchObject({
      vendor,
      flag: null,
    });
  },
);

test('a camera maker’s remote control is not flagged', () => {
  expect(
    classifyAdvertisement({name: 'ML-L7', manufacturerDataHex: '9903'}),
  ).toMatchObject({
    kind: 'accessory',
    flag: null,
  });
});

test('a camera with a harmless name is flagged by its maker', () => {
  expect(
    classifyAdvertisement({name: 'Bedroom lamp', manufacturerDataHex: '190c'}),
  ).toMatchObject({flag: 'camera_like', evidence: 'manufacturer'});
});

test.each([
  ['Apple AirTag', {manufacturerDataHex: '4c00121910'}],
  ['Tile', {serviceUuids: [expandUuid('feed')]}],
  ['Samsung SmartTag', {serviceDataHex: {[expandUuid('fd5a')]: '13'}}],
  ['Google Find Hub', {serviceDataHex: {[expandUuid('feaa')]: '40'}}],
])('%s is labelled as a tracker', (vendor, fields) => {
  expect(classifyAdvertisement(fields)).toMatchObject({
    vendor,
    kind: 'tracker',
    flag: null,
  });
});

test('an iPhone in the Find My network is not a tracker', () => {
  expect(classifyAdvertisement({manufacturerDataHex: '4c00121900'}).kind).toBe(
    'other',
  );
});

test('an iBeacon is not attributed to Apple', () => {
  expect(
    classifyAdvertisement({manufacturerDataHex: '4c000215'}),
  ).toMatchObject({
    kind: 'beacon',
    vendor: null,
    flag: null,
  });
});

test('a device with neither a name nor a known manufacturer is unknown', () => {
  expect(classifyAdvertisement({manufacturerDataHex: 'e502'})).toMatchObject({
    manufacturerId: 741,
    flag: 'unknown',
  });
});

test('a payload too short for a company identifier is ignored', () => {
  expect(
    classifyAdvertisement({manufacturerDataHex: '4c'}).manufacturerId,
  ).toBeNull();
});
