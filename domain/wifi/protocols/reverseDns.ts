import {RECURSION_DESIRED} from 'dns-packet';
import {createEvidence, type Evidence} from '../evidence';
import {
  createPointerQuery,
  decodeRecords,
  getReverseName,
  reverseOctets,
} from './dns';
import {parseSafely} from './parseSafely';

const REVERSE_NAME = /^((?:\d+\.){3}\d+)\.in-addr\.arpa$/i;

export const createReverseQuery = (ip: string): Uint8Array =>
  createPointerQuery([getReverseName(ip)], RECURSION_DESIRED);

/** Some routers generate a name such as `ip-10-0-0-7` for any address, used or not. */
const isGeneratedName = (name: string, ip: string): boolean => {
  const numbers = `.${(name.match(/\d+/g) ?? []).map(Number).join('.')}.`;
  return (
    numbers.includes(`.${ip}.`) ||
    numbers.includes(`.${reverseOctets(ip)}.`) ||
    new RegExp(`^(dhcp|host|ip|client)-?${ip.split('.')[3]}(\\.|$)`, 'i').test(
      name,
    )
  );
};

export const parseReverseReply = (
  data: Uint8Array,
): {ip: string; evidence: Evidence[]}[] =>
  parseSafely(() => decodeRecords(data)).flatMap(record => {
    const reversedIp = REVERSE_NAME.exec(record.name)?.[1];
    if (record.type !== 'PTR' || !reversedIp) {
      return [];
    }
    const ip = reverseOctets(reversedIp);
    return isGeneratedName(record.data, ip)
      ? []
      : {ip, evidence: createEvidence({hostname: record.data})};
  });
