import type {Advertisement} from '../../services/Bluetooth';

export const createAdvertisement = (
  fields: Partial<Advertisement>,
): Advertisement => ({
  deviceId: 'device',
  name: null,
  rssi: -60,
  txPowerLevel: null,
  manufacturerDataHex: null,
  serviceUuids: [],
  serviceDataHex: {},
  ...fields,
});

export const expandUuid = (shortUuid: string) =>
  `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

const createAdvertisers = (
  rows: Partial<Advertisement>[],
  firstIndex: number,
) =>
  rows.map((fields, index) => {
    const suffix = (firstIndex + index)
      .toString(16)
      .padStart(4, '0')
      .toUpperCase();
    const deviceId = `C4:5B:BE:21:${suffix.slice(0, 2)}:${suffix.slice(2)}`;
    return createAdvertisement({deviceId, ...fields});
  });

export const identifiedAdvertisers = createAdvertisers(
  [
    {name: 'WH-1000XM5', rssi: -55, manufacturerDataHex: '2d010400'},
    {name: '[TV] Living room', rssi: -76, manufacturerDataHex: '7500420401'},
    {
      name: 'Lobby beacon',
      rssi: -79,
      manufacturerDataHex: `4c000215${'5a'.repeat(20)}c5`,
    },
    {rssi: -82, serviceUuids: [expandUuid('feed')]},
    {rssi: -88, manufacturerDataHex: '4c001005031c'},
  ],
  1,
);

/** Includes one camera and one unknown device. */
export const roomAdvertisers = [
  ...identifiedAdvertisers,
  ...createAdvertisers([{name: 'IPC-A9-Setup', rssi: -63}, {rssi: -71}], 16),
];

const crowdTemplates: Partial<Advertisement>[] = [
  {manufacturerDataHex: '4c001005031c'},
  {name: 'JBL Flip 6'},
  {},
  {manufacturerDataHex: '0600010920'},
  {name: 'Room lock', manufacturerDataHex: '640c01'},
  {serviceDataHex: {[expandUuid('fef3')]: '4a17'}},
];

export const createCrowd = (deviceCount: number) =>
  createAdvertisers(
    Array.from({length: deviceCount}, (_, index) => ({
      ...crowdTemplates[index % crowdTemplates.length],
      rssi: -66 - ((index * 7) % 32),
    })),
    256,
  );

/** 250 devices, among them a long and a right-to-left name. */
export const crowdedAdvertisers = [
  ...createAdvertisers(
    [
      {
        name: 'Conference room ceiling speaker, second floor, east wing, unit 14',
        rssi: -48,
      },
      {name: 'مكبر صوت غرفة النوم 2', rssi: -52},
      {name: 'GoPro 4821', rssi: -58, serviceUuids: [expandUuid('fea6')]},
    ],
    32,
  ),
  ...createCrowd(247),
];
