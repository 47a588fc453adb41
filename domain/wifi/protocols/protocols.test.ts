import {encode} from 'dns-packet';
import fc from 'fast-check';
import {parseBanner} from './banner';
import {getServiceEvidence} from './mdnsService';
import {parseReverseReply} from './reverseDns';
import {parseReply} from './udpProtocols';
import {parseDescription} from './upnpDescription';

const ip = '192.168.1.64';
const reverseName = '64.1.168.192.in-addr.arpa';

const fromHex = hex => Buffer.from(hex.replace(/ /g, ''), 'hex');
const joinBytes = (...parts) =>
  Buffer.concat(parts.map(part => Buffer.from(part)));
const encodeAnswers = (...answers) => encode({type: 'response', answers});
const parseFromPort = port => data => parseReply({ip, port, data});
const formatEvidence = evidence =>
  evidence.map(({field, value}) => `${field}=${value}`);

const createProbeMatch = (types, scopes) =>
  Buffer.from(
    `<SOAP-ENV:Envelope><SOAP-ENV:Body><wsdd:ProbeMatches><wsdd:ProbeMatch><wsdd:Types>${types}</wsdd:Types>` +
      `<wsdd:Scopes MatchBy="x">${scopes}</wsdd:Scopes></wsdd:ProbeMatch></wsdd:ProbeMatches></SOAP-ENV:Body></SOAP-ENV:Envelope>`,
  );

const createHomeKitReply = hostIp =>
  encodeAnswers(
    {type: 'PTR', name: '_hap._tcp.local', data: 'Hall._hap._tcp.local'},
    {
      type: 'SRV',
      name: 'Hall._hap._tcp.local',
      data: {target: 'g3.local', port: 80},
    },
    {type: 'TXT', name: 'Hall._hap._tcp.local', data: ['ci=17']},
    {type: 'A', name: 'g3.local', data: hostIp},
  );

const parseHostnames = data =>
  parseReverseReply(data).flatMap(({evidence}) => evidence);

const samples = [
  {
    name: 'a PPPP reply, without the rest of its UID',
    parse: parseFromPort(40000),
    data: joinBytes(
      fromHex('f1410014'),
      'BATE\0\0\0\0',
      fromHex('0001e240'),
      'QWXYZ\0\0\0',
    ),
    expected: ['reply=pppp:BATE'],
  },
  {
    name: 'an obfuscated PPPP reply',
    parse: parseFromPort(40000),
    data: joinBytes(fromHex('2ccb'), Buffer.alloc(22, 0x91)),
    expected: ['reply=pppp'],
  },
  {
    name: 'an ONVIF match with one badly encoded scope',
    parse: parseFromPort(3702),
    data: createProbeMatch(
      'tds:Device',
      'onvif://www.onvif.org/name/%E0 onvif://www.onvif.org/hardware/X%201 onvif://www.onvif.org/MAC/c0:51:7e:01:02:03',
    ),
    expected: ['reply=onvif:X 1', 'model=X 1', 'mac=c0:51:7e:01:02:03'],
  },
  {
    name: 'the WS-Discovery match of a computer',
    parse: parseFromPort(3702),
    data: createProbeMatch('wsdp:Device pub:Computer', ''),
    expected: ['service=wsd:Device', 'service=wsd:Computer'],
  },
  {
    name: 'an SSDP reply',
    parse: parseFromPort(1900),
    data: Buffer.from('HTTP/1.1 200 OK\r\nSERVER: Linux UPnP/1.0\r\n\r\n'),
    expected: ['banner=Linux UPnP/1.0'],
  },
  {
    name: 'a Dahua reply',
    parse: parseFromPort(37810),
    data: joinBytes(
      fromHex('20000000 44484950'),
      Buffer.alloc(24),
      '{"mac":"e0:2e:fe:01:02:03","params":{"deviceInfo":{"DeviceType":"IPC-A22"}}}\n\0',
    ),
    expected: ['reply=dahua:IPC-A22', 'model=IPC-A22', 'mac=e0:2e:fe:01:02:03'],
  },
  {
    name: 'a SADP reply',
    parse: parseFromPort(37020),
    data: Buffer.from(
      '<ProbeMatch><DeviceDescription>DS-7104</DeviceDescription></ProbeMatch>',
    ),
    expected: ['reply=sadp:DS-7104', 'model=DS-7104'],
  },
  {
    name: 'a TP-Link reply',
    parse: parseFromPort(20002),
    data: joinBytes(
      fromHex('02000001'),
      Buffer.alloc(12),
      '{"result":{"device_type":"SMART.IPCAMERA","device_model":"C110"}}',
    ),
    expected: ['reply=tplink:SMART.IPCAMERA', 'model=C110'],
  },
  {
    name: 'a Ubiquiti reply',
    parse: parseFromPort(10001),
    data: joinBytes(fromHex('01000012 010006 b4fbe4010203 0c0006'), 'UVC G3'),
    expected: ['reply=ubiquiti:UVC G3', 'model=UVC G3', 'mac=b4fbe4010203'],
  },
  {
    name: 'a NetBIOS reply that lists its workgroup first',
    parse: parseFromPort(137),
    data: joinBytes(
      Buffer.alloc(56),
      [2],
      'WORKGROUP      ',
      fromHex('008400'),
      'OFFICE-PC      ',
      fromHex('000400 001122334455'),
    ),
    expected: ['reply=netbios', 'hostname=OFFICE-PC', 'mac=001122334455'],
  },
  {
    name: 'an mDNS name and service list',
    parse: parseFromPort(5353),
    data: encodeAnswers(
      {type: 'PTR', name: reverseName, data: 'hall.local'},
      {
        type: 'PTR',
        name: '_services._dns-sd._udp.local',
        data: '_smb._tcp.local',
      },
    ),
    expected: ['hostname=hall.local', 'service=_smb._tcp'],
  },
  {
    name: 'an mDNS service',
    parse: parseFromPort(5353),
    data: createHomeKitReply(ip),
    expected: [
      'service=_hap._tcp',
      'service=_hap._tcp ci=17',
      'hostname=g3.local',
      'friendlyName=Hall',
      'alias=Hall',
    ],
  },
  {
    name: 'a reverse DNS reply',
    parse: parseHostnames,
    data: encodeAnswers({type: 'PTR', name: reverseName, data: 'hall.lan'}),
    expected: ['hostname=hall.lan'],
  },
  {
    name: 'an HTTP reply',
    parse: data => parseBanner(data)?.evidence ?? [],
    data: Buffer.from(
      'HTTP/1.0 401 No\nserver: Boa\nWWW-Authenticate: Basic realm="DCS-930L"\n\n<TITLE>Login</TITLE>',
    ),
    expected: ['banner=Boa', 'banner=DCS-930L', 'banner=Login'],
  },
  {
    name: 'a UPnP description that is cut inside a tag',
    parse: parseDescription,
    data: Buffer.from(
      'HTTP/1.1 200 OK\r\n\r\n<root><device><friendlyName>B&amp;B TV</friendlyName><modelName>55</modelName><iconList><ic',
    ),
    expected: ['friendlyName=B&B TV', 'model=55'],
  },
];

const createCorruptions = data =>
  fc
    .tuple(
      fc.array(fc.tuple(fc.nat(data.length - 1), fc.nat(255)), {maxLength: 4}),
      fc.nat(data.length * 2),
      fc.uint8Array(),
    )
    .map(([changes, length, suffix]) => {
      const copy = Buffer.from(data);
      changes.forEach(([index, byte]) => copy.writeUInt8(byte, index));
      return joinBytes(copy.subarray(0, length), suffix);
    });

describe.each(samples)('$name', ({parse, data, expected}) => {
  test('becomes evidence', () => {
    expect(formatEvidence(parse(data))).toEqual(expected);
  });

  test('yields only short printable text when corrupted, and never throws', () => {
    fc.assert(
      fc.property(createCorruptions(data), corruptedData =>
        parse(corruptedData).every(({value}) => /^\P{Cc}{1,80}$/u.test(value)),
      ),
      {seed: 1, numRuns: 300},
    );
  });
});

test('the file name in a compressed ESP32-CAM page is a banner', () => {
  const reply = joinBytes(
    'HTTP/1.1 200 OK\r\n\r\n',
    fromHex('1f8b0808 9983165d 0003'),
    'index_ov2640.html\0',
  );

  expect(formatEvidence(parseBanner(reply).evidence)).toEqual([
    'banner=index_ov2640.html',
  ]);
});

test('an echoed PPPP search is not a reply', () => {
  expect(parseFromPort(32108)(fromHex('f1300000'))).toEqual([]);
});

test('an mDNS service that a router relays for another host is ignored', () => {
  expect(parseFromPort(5353)(createHomeKitReply('192.168.1.99'))).toEqual([]);
});

test('a description with a DOCTYPE is ignored', () => {
  const xml =
    '<!DOCTYPE r [<!ENTITY a "TV">]><root><device><modelName>&a;</modelName></device></root>';

  expect(
    parseDescription(Buffer.from(`HTTP/1.1 200 OK\r\n\r\n${xml}`)),
  ).toEqual([]);
});

test.each([
  'ip-192-168-1-64.hotel.example',
  '64.1.168.192.example',
  'dhcp64.example',
])('the generated host name %s is ignored', name => {
  expect(
    parseHostnames(encodeAnswers({type: 'PTR', name: reverseName, data: name})),
  ).toEqual([]);
});

test('an AirPlay audio service loses its address prefix and an IP given as host name', () => {
  const service = {
    type: '_raop._tcp',
    name: '0A1B2C3D4E5F@Den',
    hostname: ip,
    ips: [ip],
    txt: {md: '0,1,2', am: 'One'},
  };

  expect(formatEvidence(getServiceEvidence(service))).toEqual([
    'service=_raop._tcp',
    'friendlyName=Den',
    'alias=Den',
    'model=One',
  ]);
});
