import type {Answer} from 'dns-packet';
import type {MdnsService} from '../../../services/MdnsBrowser';
import {createEvidence} from '../evidence';
import {mdnsServiceTypes} from '../mdnsServiceTypes';
import {
  createPointerQuery,
  decodeRecords,
  getPointerTargets,
  getRecords,
  getReverseName,
} from './dns';
import {getServiceEvidence} from './mdnsService';
import type {UdpProtocol} from './udpProtocol';

const PORT = 5353;
const SERVICE_TYPES_NAME = '_services._dns-sd._udp.local';

const SERVICE_QUERIES = [
  createPointerQuery([SERVICE_TYPES_NAME]),
  createPointerQuery(mdnsServiceTypes.map(type => `${type}.local`)),
];

const parseTxt = (records: Answer[]): Record<string, string> =>
  Object.fromEntries(
    records
      .flatMap(record => (record.type === 'TXT' ? [record.data].flat() : []))
      .map(entry => {
        const [key, ...valueParts] = entry.toString().split('=');
        return [key, valueParts.join('=')];
      }),
  );

/** The instances of `type` in `records`, with the addresses of their hosts. */
export const parseServices = (records: Answer[], type: string): MdnsService[] =>
  getPointerTargets(records, `${type}.local`).map(instanceName => {
    const instanceRecords = getRecords(records, instanceName);
    const [hostname = null] = instanceRecords.flatMap(record =>
      record.type === 'SRV' ? record.data.target : [],
    );
    return {
      type,
      name: instanceName.slice(0, -`.${type}.local`.length),
      hostname,
      ips: getRecords(records, hostname ?? '').flatMap(record =>
        record.type === 'A' ? record.data : [],
      ),
      txt: parseTxt(instanceRecords),
    };
  });

/** Asks one host directly (RFC 6762, section 5.5), which needs no declared types on iOS. */
export const unicastMdns: UdpProtocol = {
  port: PORT,
  group: null,
  createQueries: ip => [
    createPointerQuery([getReverseName(ip)]),
    ...SERVICE_QUERIES,
  ],
  parseReply: (data, sender) => {
    if (sender.port !== PORT) {
      return [];
    }
    const records = decodeRecords(data);
    // A router that relays mDNS answers with the services of other hosts.
    const ownServices = mdnsServiceTypes
      .flatMap(type => parseServices(records, type))
      .filter(({ips}) => ips.length === 0 || ips.includes(sender.ip));
    return [
      ...createEvidence({
        hostname: getPointerTargets(records, getReverseName(sender.ip)),
        service: getPointerTargets(records, SERVICE_TYPES_NAME).map(name =>
          name.replace(/\.local$/i, ''),
        ),
      }),
      ...ownServices.flatMap(getServiceEvidence),
    ];
  },
};
