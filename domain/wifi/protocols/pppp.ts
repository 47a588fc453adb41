import {Buffer} from 'buffer';
import {createEvidence, formatReply} from '../evidence';
import {hasPrefix} from './decode';
import type {UdpProtocol} from './udpProtocol';

const PLAIN_SEARCH = Buffer.from('f1300000', 'hex');
const OBFUSCATED_SEARCH = Buffer.from('2cba5f5d', 'hex');
const REPLY_LENGTH = 24;
const UID_PREFIX_RANGE = [4, 12] as const;

/** The peer-to-peer stack (also iLnkP2P, CS2) of most cheap camera modules. */
export const pppp: UdpProtocol = {
  port: 32108,
  group: 'broadcast',
  createQueries: () => [PLAIN_SEARCH, OBFUSCATED_SEARCH],
  parseReply: data => {
    if (data.length >= REPLY_LENGTH && hasPrefix(data, 'f141')) {
      // The full UID addresses the camera from the internet, so only its prefix is kept.
      const text = data.toString('latin1', ...UID_PREFIX_RANGE);
      const prefix = /^[A-Z]+/i.exec(text)?.[0];
      return createEvidence({reply: formatReply('pppp', prefix)});
    }
    // Under one key, every message's first byte is obfuscated to the same value.
    const isObfuscatedReply =
      data.length === REPLY_LENGTH && data[0] === OBFUSCATED_SEARCH[0];
    return isObfuscatedReply ? createEvidence({reply: 'pppp'}) : [];
  },
};
