import type {FakeHost} from './fakeHost';
import {
  createHttpResponder,
  createOnvifResponder,
  createPpppResponder,
  createRtspResponder,
  createSsdpResponder,
  createUpnpResponder,
  silentPort,
} from './responders';

/** The phone's side of every sample network. */
export const sampleConnection = {
  address: '192.168.1.42',
  netmask: '255.255.255.0',
  gateway: '192.168.1.1',
};

const CROWDED_HOST_COUNT = 250;

const subnetIps = Array.from(
  {length: 254},
  (_, index) => `192.168.1.${index + 1}`,
);

export const router: FakeHost = {
  ip: '192.168.1.1',
  servesDns: true,
  tcpPorts: {
    80: createHttpResponder('httpd'),
    443: silentPort,
    5000: createUpnpResponder({
      deviceType: 'urn:schemas-upnp-org:device:InternetGatewayDevice:1',
      manufacturer: 'TP-Link',
      modelName: 'Archer AX23',
    }),
  },
  udpPorts: {1900: createSsdpResponder('http://192.168.1.1:5000/root.xml')},
};

const hikvisionCamera: FakeHost = {
  ip: '192.168.1.64',
  tcpPorts: {
    80: createHttpResponder('App-webs/'),
    554: createRtspResponder(),
    8000: silentPort,
  },
  udpPorts: {
    3702: createOnvifResponder('HIKVISION DS-2CD2443G0-IW', 'DS-2CD2443G0-IW'),
  },
};

const spyModule: FakeHost = {
  ip: '192.168.1.187',
  otherTcpPorts: 'drop',
  ignoresMulticast: true,
  udpPorts: {32108: createPpppResponder('GHBB')},
};

const createCastService = (name: string, model: string) => ({
  type: '_googlecast._tcp',
  name: 'cast-5f1c',
  txt: {fn: name, md: model},
});

export const cameraFreeHosts: FakeHost[] = [
  router,
  {
    ip: '192.168.1.12',
    tcpPorts: {8009: silentPort},
    mdnsServices: [createCastService('Living room TV', 'Chromecast')],
  },
  {
    ip: '192.168.1.23',
    tcpPorts: {
      1400: createUpnpResponder({
        deviceType: 'urn:schemas-upnp-org:device:ZonePlayer:1',
        friendlyName: 'Kitchen speaker',
        manufacturer: 'Sonos, Inc.',
        modelName: 'Sonos One',
      }),
    },
    udpPorts: {1900: createSsdpResponder('http://192.168.1.23:1400/root.xml')},
  },
  {
    ip: '192.168.1.37',
    tcpPorts: {80: createHttpResponder('EPSON_Linux'), 631: silentPort},
    mdnsServices: [
      {
        type: '_ipp._tcp',
        name: 'EPSON ET-2850 Series',
        hostname: 'EPSON7C41D0.local',
      },
    ],
  },
  {ip: '192.168.1.105', dhcpName: 'iPhone.lan', tcpPorts: {62078: silentPort}},
  {ip: '192.168.1.118', dhcpName: 'HS103.lan', tcpPorts: {9999: silentPort}},
  {ip: '192.168.1.151'},
];

export const apartmentHosts: FakeHost[] = [
  ...cameraFreeHosts,
  hikvisionCamera,
  spyModule,
];

export const isolatedHosts: FakeHost[] = [router];

const unusualHosts: FakeHost[] = [
  {
    ip: '192.168.1.5',
    dhcpName: 'DESKTOP-7QK2M9A.lan',
    tcpPorts: {445: silentPort, 554: silentPort, 2869: silentPort},
  },
  {
    ip: '192.168.1.6',
    mdnsServices: [
      createCastService(
        'Second floor conference room television next to the window that faces the inner courtyard',
        'Chromecast Ultra',
      ),
    ],
  },
  {
    ip: '192.168.1.7',
    mdnsServices: [createCastService('تلفزيون غرفة المعيشة', 'Chromecast')],
  },
  {
    ip: '192.168.1.8',
    mdnsServices: [createCastService('\u202eרמקול בסלון', 'Nest Audio')],
  },
];

const guestNamePrefixes = [
  'iPhone',
  'Galaxy-S24',
  'MacBook-Air',
  'Pixel-8',
  null,
];

const createGuestHost = (ip: string, index: number): FakeHost => {
  const prefix = guestNamePrefixes[index % guestNamePrefixes.length];
  return {ip, dhcpName: prefix ? `${prefix}-${index}.lan` : undefined};
};

const namedHosts = [...apartmentHosts, ...unusualHosts];
const usedIps = [sampleConnection.address, ...namedHosts.map(({ip}) => ip)];

export const crowdedHosts: FakeHost[] = [
  ...namedHosts,
  ...subnetIps
    .filter(ip => !usedIps.includes(ip))
    .slice(0, CROWDED_HOST_COUNT - namedHosts.length)
    .map(createGuestHost),
];

/** A gateway that answers like `imitation` for every address without a real host. */
export const createProxiedHosts = (
  realHosts: FakeHost[],
  imitation: Omit<FakeHost, 'ip'>,
): FakeHost[] =>
  subnetIps.map(
    ip => realHosts.find(host => host.ip === ip) ?? {...imitation, ip},
  );
