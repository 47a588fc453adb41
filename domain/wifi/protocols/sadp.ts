import {Buffer} from 'buffer';
import {createUuid} from '../../createUuid';
import {createEvidence, formatReply} from '../evidence';
import {getProperty, parseXml} from './decode';
import type {UdpProtocol} from './udpProtocol';

/** Hikvision's Search Active Devices Protocol, also spoken by Ezviz and rebrands. */
export const sadp: UdpProtocol = {
  port: 37020,
  group: '239.255.255.250',
  createQueries: () => [
    Buffer.from(
      '<?xml version="1.0" encoding="utf-8"?>' +
        `<Probe><Uuid>${createUuid()}</Uuid><Types>inquiry</Types></Probe>`,
    ),
  ],
  parseReply: data => {
    const text = data.toString();
    const match =
      text.includes('<ProbeMatch>') &&
      getProperty(parseXml(text), 'ProbeMatch');
    if (!match) {
      return [];
    }
    const model = getProperty(match, 'DeviceDescription');
    return createEvidence({
      reply: formatReply('sadp', model),
      model,
      mac: getProperty(match, 'MAC'),
    });
  },
};
