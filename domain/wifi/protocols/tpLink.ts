import {Buffer} from 'buffer';
import {createEvidence, formatReply} from '../evidence';
import {getProperty, hasPrefix, parseJsonBody} from './decode';
import type {UdpProtocol} from './udpProtocol';

const SEARCH = Buffer.from('020000010000000000000000463cb5d3', 'hex');
const HEADER_LENGTH = 16;

/** Tapo and Kasa. Plugs and bulbs answer too; the device type tells them apart. */
export const tpLink: UdpProtocol = {
  port: 20002,
  group: 'broadcast',
  createQueries: () => [SEARCH],
  parseReply: data => {
    if (!hasPrefix(data, '0200')) {
      return [];
    }
    const result = getProperty(parseJsonBody(data, HEADER_LENGTH), 'result');
    if (!result) {
      return [];
    }
    return createEvidence({
      reply: formatReply('tplink', getProperty(result, 'device_type')),
      model: getProperty(result, 'device_model'),
      mac: getProperty(result, 'mac'),
    });
  },
};
