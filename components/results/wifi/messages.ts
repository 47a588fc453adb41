import type {
  DeviceKind,
  FlagReasonType,
} from '../../../domain/wifi/networkDevice';

const kinds: Record<DeviceKind, string> = {
  camera: 'Camera',
  router: 'Router',
  computer: 'Computer',
  phone: 'Phone or tablet',
  tv: 'TV or media player',
  speaker: 'Speaker',
  printer: 'Printer',
  storage: 'Network storage',
  gameConsole: 'Game console',
  smartHome: 'Smart home device',
  other: 'Other device',
  unidentified: 'Unidentified device',
};

interface ReasonText {
  title: string;
  describe(detail: string | null): string;
  innocentExplanation: string;
}

const describeModel = (model: string | null) =>
  model === null ? '' : ` It calls itself “${model}”.`;

const reasons: Record<FlagReasonType, ReasonText> = {
  streamPort: {
    title: 'A video port is open',
    describe: port => `Cameras use port ${port} to stream video.`,
    innocentExplanation:
      'So do some routers, TV boxes and computers that share media.',
  },
  rtspServer: {
    title: 'It offers a video stream',
    describe: port => `Port ${port} is open and speaks RTSP.`,
    innocentExplanation: 'TV boxes and media servers can do this too.',
  },
  cameraPort: {
    title: 'It uses a camera’s control port',
    describe: port => `Port ${port} is open, which camera apps connect to.`,
    innocentExplanation: 'It may be the recorder for cameras in shared areas.',
  },
  onvifReply: {
    title: 'It says it is a video camera',
    describe: model =>
      `It answered the call that recorders use to find cameras.${describeModel(model)}`,
    innocentExplanation: 'Door and corridor cameras answer it too.',
  },
  ppppReply: {
    title: 'It answers like a mini camera',
    describe: () =>
      'It replied to the search that apps for small Wi-Fi cameras send.',
    innocentExplanation:
      'Some doorbells and baby monitors use the same system.',
  },
  vendorDiscoveryReply: {
    title: 'It tells its maker’s app that it is a camera',
    describe: model =>
      `It answered a camera maker’s own search.${describeModel(model)}`,
    innocentExplanation: 'It may be a doorbell or an outdoor camera.',
  },
  cameraService: {
    title: 'It announces a camera service',
    describe: service => `It offers “${service}” to the network.`,
    innocentExplanation: 'Video doorbells and baby monitors do this too.',
  },
  cameraBanner: {
    title: 'It runs camera software',
    describe: banner => `It introduced itself as “${banner}”.`,
    innocentExplanation: 'Recorders and door intercoms run the same software.',
  },
  cameraName: {
    title: 'It is named like a camera',
    describe: name => `Its name is “${name}”.`,
    innocentExplanation: 'Anyone can choose a name, and it may be a doorbell.',
  },
  cameraVendor: {
    title: 'It comes from a camera maker',
    describe: vendor => `${vendor} mainly makes cameras.`,
    innocentExplanation:
      'Camera makers also sell doorbells, chimes and alarm hubs.',
  },
};

const kindExplanations: Partial<Record<DeviceKind, string>> = {
  computer:
    'This looks like a computer, and media sharing on Windows opens this port.',
  router: 'This looks like a router, and some use this port for TV channels.',
  tv: 'This looks like a TV or TV box, and many use this port for their own video.',
  speaker: 'This looks like a speaker, and some use this port for music.',
  storage:
    'This looks like a storage box, and many use this port to share films.',
};

export const messages = {
  kinds,
  reasons,
  kindExplanations,
  unknownVendor: 'Unknown maker',
  cameraBrand: 'Camera brand',
  streamPort: 'Stream port',
  cameraFingerprint: 'Acts like a camera',
  groups: {
    flagged: 'Flagged',
    unidentified: 'Unidentified',
    identified: 'Identified',
  },
  unidentifiedNote:
    'These are on the network but say nothing about themselves. Most are phones and smart plugs, but cloud cameras look the same.',
  describeUnidentifiedCount: (count: number) => `${count}\u00a0unidentified`,
  describePorts: (ports: number[]) =>
    ports.length === 0
      ? 'No open ports'
      : `${ports.length === 1 ? 'Port' : 'Ports'} ${ports.join(', ')}`,
};
