import {Buffer} from 'buffer';
import type {UdpDatagram} from '../../../services/UdpClient';
import {createEvidence} from '../evidence';
import {parseResponse} from './response';
import type {UdpProtocol} from './udpProtocol';

const MAX_PORT = 65_535;
/** The path goes into a request line, so it is limited to printable ASCII. */
const LOCATION_URL = /^http:\/\/([\d.]+)(?::(\d{1,5}))?(\/[!-~]{0,255})?$/i;

// `upnp:rootdevice` gets one reply per device, where `ssdp:all` gets one per service.
const SEARCH = Buffer.from(
  'M-SEARCH * HTTP/1.1\r\nHOST: 239.255.255.250:1900\r\n' +
    'MAN: "ssdp:discover"\r\nMX: 1\r\nST: upnp:rootdevice\r\n\r\n',
);

export const ssdp: UdpProtocol = {
  port: 1900,
  group: '239.255.255.250',
  createQueries: () => [SEARCH],
  parseReply: data =>
    createEvidence({banner: parseResponse(data)?.headers.get('server')}),
};

/** Null unless `LOCATION` points at the sender itself. */
export const parseDescriptionLocation = ({
  ip,
  data,
}: UdpDatagram): {port: number; path: string} | null => {
  const url = parseResponse(Buffer.from(data))?.headers.get('location') ?? '';
  const [, host, portText = '80', path = '/'] = LOCATION_URL.exec(url) ?? [];
  const port = Number(portText);
  return host === ip && port > 0 && port <= MAX_PORT ? {port, path} : null;
};
