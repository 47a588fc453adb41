import type {BleDevice} from '../../domain/bluetooth/bleDevice';
import type {Place} from '../../domain/location/place';
import {createScan} from '../../domain/scans/createScan';
import type {Scan} from '../../domain/scans/scan';
import type {ScanResult, ScanTool} from '../../domain/scans/scanResult';
import type {NetworkDevice} from '../../domain/wifi/networkDevice';
import {
  createScanRepository,
  getImageFileName,
} from '../../store/scanRepository';
import type {FakeServices} from './createFakeServices';
import {blankJpegBase64} from './FakeViewCapture';

export const samplePlace: Place = {
  lat: 38.7114,
  lon: -9.1301,
  neighbourhood: 'Alfama',
  district: null,
  city: 'Lisbon',
  country: 'Portugal',
  countryCode: 'PT',
};

export const sampleRouter: NetworkDevice = {
  ip: '192.168.1.1',
  mac: null,
  vendor: 'TP-Link',
  hostname: 'archer-c6',
  friendlyName: null,
  model: null,
  kind: 'router',
  openPorts: [80, 443],
  cameraBrand: false,
  streamPort: false,
  cameraFingerprint: false,
  evidence: [],
};

export const sampleCamera: NetworkDevice = {
  ...sampleRouter,
  ip: '192.168.1.64',
  vendor: 'Hikvision',
  hostname: 'ipcam-3f2a',
  kind: 'camera',
  openPorts: [80, 554, 8000],
  cameraBrand: true,
  streamPort: true,
  evidence: [
    {type: 'cameraVendor', detail: 'Hikvision'},
    {type: 'rtspServer', detail: '554'},
  ],
};

export const sampleUnknownBleDevice: BleDevice = {
  id: '5C:11:22:33:44:55',
  name: null,
  rssi: -71,
  txPower: null,
  distanceM: 3,
  manufacturerId: null,
  vendor: null,
  kind: 'other',
  flag: 'unknown',
  evidence: null,
};

const imageSize = {width: 768, height: 1024};

export const sampleResults: {[Tool in ScanTool]: ScanResult<Tool>} = {
  wifi: {tool: 'wifi', devices: [sampleRouter, sampleCamera]},
  bluetooth: {tool: 'bluetooth', devices: [sampleUnknownBleDevice]},
  lens: {tool: 'lens', imageSize, markers: [{x: 0.733, y: 0.564, index: 1}]},
  ir: {tool: 'ir', imageSize, markers: []},
  ai: {
    tool: 'ai',
    imageSize,
    boxes: [
      {
        label: 'smoke detector',
        confidence: 0.82,
        x: 0.4,
        y: 0.1,
        w: 0.2,
        h: 0.15,
      },
    ],
  },
  magnetic: {
    tool: 'magnetic',
    session: {baselineUt: 48.2, peakUt: 88, spikeCount: 2, thresholdUt: 15},
  },
};

type SampleServices = Pick<
  FakeServices,
  'clock' | 'keyValueStorage' | 'imageStorage' | 'sharing'
>;

const createSampleScan = (
  {clock}: Pick<SampleServices, 'clock'>,
  tool: ScanTool,
  fields: Partial<Scan> = {},
): Scan =>
  createScan(clock, {
    result: sampleResults[tool],
    durationSec: 7,
    networkName: 'Casa Alfama Guest',
    place: samplePlace,
    ...fields,
  });

/** Stores a scan as an earlier launch would have. Lens and IR scans get a photo. */
export const seedScan = async (
  services: SampleServices,
  tool: ScanTool,
  fields: Partial<Scan> = {},
  imageBase64 = blankJpegBase64,
): Promise<Scan> => {
  const draft = createSampleScan(services, tool, fields);
  const hasImage = tool === 'lens' || tool === 'ir';
  const scan = {
    ...draft,
    imagePath: hasImage ? getImageFileName(draft.id) : null,
  };
  await createScanRepository(services).saveScan(
    scan,
    hasImage ? imageBase64 : null,
  );
  return scan;
};
