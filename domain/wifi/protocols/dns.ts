import {Buffer} from 'buffer';
import {decode, encode, type Answer} from 'dns-packet';

export const reverseOctets = (ip: string): string =>
  ip.split('.').reverse().join('.');

export const getReverseName = (ip: string): string =>
  `${reverseOctets(ip)}.in-addr.arpa`;

export const createPointerQuery = (
  names: readonly string[],
  flags = 0,
): Uint8Array =>
  encode({
    type: 'query',
    id: Math.floor(Math.random() * 0x10000),
    flags,
    questions: names.map(name => ({type: 'PTR', name})),
  });

export const decodeRecords = (data: Uint8Array): Answer[] => {
  const {type, answers = [], additionals = []} = decode(Buffer.from(data));
  return type === 'response' ? [...answers, ...additionals] : [];
};

/** DNS names are case-insensitive. */
export const getRecords = (records: Answer[], name: string): Answer[] =>
  records.filter(record => record.name.toLowerCase() === name.toLowerCase());

export const getPointerTargets = (records: Answer[], name: string): string[] =>
  getRecords(records, name).flatMap(record =>
    record.type === 'PTR' ? record.data : [],
  );
