import {RECURSION_DESIRED} from 'dns-packet';
import {createEvidence, type Evidence} from '../evidence';
import {
  createPointerQuery,
  decodeRecords,
  getPointerTargets,
  getReverseName,
} from './dns';
import {parseSafely} from './parseSafely';

export const createReverseQuery = (ip: string): Uint8Array =>
  createPointerQuery([getReverseName(ip)], RECURSION_DESIRED);

/** Some routers generate a name such as `ip-10-0-0-7` for any address, used or not. */
const isGeneratedName = (name: string, ip: string): boolean => {
  const numbers = `.${(name.match(/\d+/g) ?? []).map(Number).join('.')}.`;
  const octets = ip.split('.');
  return (
    numbers.includes(`.${ip}.`) ||
    numbers.includes(`.${[...octets].reverse().join('.')}.`) ||
    new RegExp(`^(dhcp|host|ip|client)-?${octets[3]}(\\.|$)`, 'i').test(name)
  );
};

export const parseReverseReply = (data: Uint8Array, ip: string): Evidence[] =>
  parseSafely(() =>
    createEvidence({
      hostname: getPointerTargets(
        decodeRecords(data),
        getReverseName(ip),
      ).filter(name => !isGeneratedName(name, ip)),
    }),
  );
