import fc from 'fast-check';
import {createHostClassifier} from './classifyHost';
import {createEvidence} from './evidence';
import {createHost} from './host';
import {isDeviceFlagged} from './networkDevice';

const macPrefixTable = new Map([
  ['C0517E', 'Hikvision'],
  ['5CE931', 'TP-Link'],
]);

const classifyEvidence = ({ports = [], ip = '192.168.1.64', ...values}) =>
  createHostClassifier(
    macPrefixTable,
    '192.168.1.1',
  )({
    ...createHost(ip),
    evidence: createEvidence(values),
    acceptingPorts: ports,
    acceptsEveryPort: false,
  });

describe('families', () => {
  test.each([
    ['Amcrest', {reply: 'dahua:IP4M-1041B', alias: 'Amcrest'}],
    ['Arlo', {service: '_arlo-video._tcp'}],
    ['ATOM tech', {hostname: 'atomcam.lan'}],
    ['Axis', {hostname: 'axis-accc8e0a1b2c.local'}],
    ['Blink', {hostname: 'Blink-Sync-Module'}],
    ['Bosch', {model: 'FLEXIDOME IP 4000i'}],
    ['CP Plus', {model: 'CP-UNC-TA21L3'}],
    ['D-Link', {banner: 'DCS-5020L'}],
    ['Dahua', {reply: 'dahua'}],
    ['eufy', {hostname: 'eufyCam-2C'}],
    ['Espressif', {banner: 'index_ov2640.html'}],
    ['Ezviz', {ports: [9010, 9020]}],
    ['Foscam', {banner: 'Netwave IP Camera'}],
    ['Google Nest', {hostname: 'Nest-Cam-indoor'}],
    ['Hanwha Vision', {model: 'QNO-7080R'}],
    ['Hikvision', {banner: 'DNVRS-Webs'}],
    ['Hipcam', {banner: 'HiIpcam/V100R003'}],
    ['Intelbras', {model: 'VIP 1230 B'}],
    ['LookCam', {reply: 'pppp:GHBB'}],
    ['Panasonic', {model: 'WV-S1131'}],
    ['Reolink', {banner: 'Reolink'}],
    ['Ring', {hostname: 'RingStickUpCam-7f'}],
    ['Sony', {model: 'SNC-EB600'}],
    ['TP-Link', {reply: 'tplink:SMART.TAPODOORBELL'}],
    ['TP-Link', {hostname: 'C210_9F31AB'}],
    ['Ubiquiti', {reply: 'ubiquiti:UVC G4 Instant'}],
    ['Uniview', {model: 'IPC2122LR3-PF40'}],
    ['VStarcam', {reply: 'pppp:VSTD'}],
    ['Wyze', {hostname: 'HL_CAM4-80482C0A1B2C'}],
    ['Xiaomi', {hostname: 'isa-camera-hlc7_miio1234'}],
    ['Xiongmai', {ports: [34567]}],
    ['Yoosee', {banner: 'RtspServer_0.0.0.2'}],
    [null, {reply: 'onvif'}],
    [null, {service: ['_hap._tcp', '_hap._tcp ci=17']}],
    [null, {service: '_rtsp._tcp'}],
    [null, {banner: 'IP Webcam Server 0.4', hostname: 'Pixel-7'}],
    [null, {hostname: 'BedroomCam2'}],
    [null, {friendlyName: '客厅摄像头'}],
    [null, {ports: [8800]}],
  ])('a camera by %s is recognized from %j', (vendor, values) => {
    const device = classifyEvidence(values);

    expect(device).toMatchObject({kind: 'camera', vendor});
    expect(isDeviceFlagged(device)).toBe(true);
  });

  test.each([
    ['phone', {hostname: 'Camerons-iPhone'}],
    ['phone', {friendlyName: "Cam's iPad"}],
    ['computer', {hostname: 'Arlo-MacBook-Air.local'}],
    ['computer', {service: 'wsd:Computer', ports: [8765]}],
    ['printer', {service: '_ipp._tcp', manufacturer: 'Canon'}],
    ['tv', {friendlyName: 'Camera 12', service: '_googlecast._tcp'}],
    ['tv', {banner: 'TiVo DVR'}],
    ['tv', {manufacturer: 'Sony', model: 'BRAVIA 4K'}],
    ['speaker', {friendlyName: 'Nest Mini Camera', model: 'Google Nest Mini'}],
    ['storage', {model: 'DS-220', manufacturer: 'Synology'}],
    ['gameConsole', {hostname: 'PS5-A1B2C3'}],
    ['router', {reply: 'ubiquiti:U7PG2'}],
    ['router', {ip: '192.168.1.1'}],
    ['smartHome', {reply: 'tplink:SMART.TAPOPLUG', mac: '5CE931010203'}],
    ['smartHome', {hostname: 'Ring-Chime-2a'}],
    ['smartHome', {hostname: 'xiaomi-vacuum', service: '_miio._udp'}],
    ['other', {hostname: 'Wyze-Scale'}],
    ['other', {hostname: 'scanner.cam.ac.uk'}],
    ['other', {hostname: 'webcampus-kiosk'}],
    ['other', {reply: 'sadp:DS-3E1105P', model: 'DS-3E1105P'}],
    ['unidentified', {}],
    ['unidentified', {hostname: 'ESP_1A2B3C.lan'}],
    ['unidentified', {banner: 'lighttpd', ports: [80, 6668, 9000]}],
  ])('a device of kind %s is not flagged for %j', (kind, values) => {
    expect(classifyEvidence(values)).toMatchObject({kind, evidence: []});
  });

  test('a name that is a hexadecimal identifier is never flagged', () => {
    const identifier = fc.oneof(
      fc.uuid(),
      fc.stringMatching(/^[0-9a-f]{6,12}$/),
    );
    fc.assert(
      fc.property(identifier, hostname => {
        expect(classifyEvidence({hostname}).evidence).toEqual([]);
      }),
      {seed: 1, numRuns: 3000},
    );
  });
});

describe('badges', () => {
  test('a Windows computer with port 554 open has only the stream badge', () => {
    expect(classifyEvidence({ports: [445, 554, 2869]})).toMatchObject({
      kind: 'computer',
      streamPort: true,
      cameraBrand: false,
      cameraFingerprint: false,
    });
  });

  test("a camera maker's MAC prefix sets only the brand badge", () => {
    expect(classifyEvidence({mac: 'c0-51-7e-01-02-03'})).toMatchObject({
      mac: 'C0:51:7E:01:02:03',
      vendor: 'Hikvision',
      cameraBrand: true,
      cameraFingerprint: false,
    });
  });

  test('a camera maker in the host name sets the brand badge', () => {
    expect(classifyEvidence({hostname: 'dahua-hall'}).cameraBrand).toBe(true);
  });

  test('a camera port alone does not set the brand badge', () => {
    expect(classifyEvidence({ports: [37777]})).toMatchObject({
      cameraBrand: false,
      cameraFingerprint: true,
    });
  });

  test('a harmless name does not hide a camera protocol', () => {
    expect(classifyEvidence({hostname: 'iPhone', reply: 'pppp'}).kind).toBe(
      'camera',
    );
  });

  test('a gateway that is itself a camera is flagged', () => {
    expect(classifyEvidence({ip: '192.168.1.1', ports: [8800]}).kind).toBe(
      'camera',
    );
  });

  test('evidence is ordered from strongest to weakest', () => {
    expect(
      classifyEvidence({
        ports: [554, 37777],
        hostname: 'IPCAM',
        reply: 'onvif:X1',
      }).evidence,
    ).toEqual([
      {type: 'onvifReply', detail: 'X1'},
      {type: 'cameraName', detail: 'IPCAM'},
      {type: 'cameraPort', detail: '37777'},
      {type: 'streamPort', detail: '554'},
    ]);
  });
});
