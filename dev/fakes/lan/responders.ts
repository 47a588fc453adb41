import {Buffer} from 'buffer';
import {decode, encode} from 'dns-packet';
import type {TcpResponder, UdpResponder} from './fakeHost';

export const silentPort: TcpResponder = () => [];

export const createHttpResponder =
  (server: string, body = ''): TcpResponder =>
  () => [`HTTP/1.1 200 OK\r\nServer: ${server}\r\n\r\n${body}`];

export const createRtspResponder =
  (server = ''): TcpResponder =>
  request =>
    request.startsWith('OPTIONS ')
      ? [`RTSP/1.0 200 OK\r\nCSeq: 1\r\nServer: ${server}\r\n\r\n`]
      : [];

export const createUpnpResponder = (
  elements: Record<string, string>,
): TcpResponder =>
  createHttpResponder(
    'UPnP/1.0',
    `<root><device>${Object.entries(elements)
      .map(([name, value]) => `<${name}>${value}</${name}>`)
      .join('')}</device></root>`,
  );

export const createSsdpResponder =
  (location: string): UdpResponder =>
  () =>
    Buffer.from(`HTTP/1.1 200 OK\r\nLOCATION: ${location}\r\n\r\n`);

export const createOnvifResponder =
  (name: string, hardware: string): UdpResponder =>
  () =>
    Buffer.from(
      '<e:Envelope><e:Body><d:ProbeMatches><d:ProbeMatch>' +
        '<d:Types>dn:NetworkVideoTransmitter</d:Types><d:Scopes>' +
        `onvif://www.onvif.org/name/${encodeURIComponent(name)} ` +
        `onvif://www.onvif.org/hardware/${encodeURIComponent(hardware)}` +
        '</d:Scopes></d:ProbeMatch></d:ProbeMatches></e:Body></e:Envelope>',
    );

export const createPpppResponder =
  (uidPrefix: string): UdpResponder =>
  request =>
    Buffer.from(request).toString('hex') === 'f1300000'
      ? Buffer.concat([
          Buffer.from('f1410014', 'hex'),
          Buffer.from(uidPrefix.padEnd(8, '\0')),
          Buffer.from('0001e240', 'hex'),
          Buffer.from('QWXYZ\0\0\0'),
        ])
      : null;

export const createDnsResponder =
  (getName: (ip: string) => string | undefined): UdpResponder =>
  request => {
    const {id, questions = []} = decode(Buffer.from(request));
    const answers = questions.flatMap(({name}) => {
      const data = getName(name.split('.').slice(0, 4).reverse().join('.'));
      return data ? {type: 'PTR' as const, name, data} : [];
    });
    return encode({type: 'response', id, questions, answers});
  };
