import {Buffer} from 'buffer';
import type {UdpDatagram} from '../../../services/UdpClient';
import type {Evidence} from '../evidence';
import {dahua} from './dahua';
import {netbios} from './netbios';
import {parseSafely} from './parseSafely';
import {pppp} from './pppp';
import {sadp} from './sadp';
import {ssdp} from './ssdp';
import {tpLink} from './tpLink';
import {ubiquiti} from './ubiquiti';
import {unicastMdns} from './unicastMdns';
import {wsDiscovery} from './wsDiscovery';

export const udpProtocols = [
  pppp,
  wsDiscovery,
  ssdp,
  dahua,
  sadp,
  tpLink,
  ubiquiti,
  unicastMdns,
  netbios,
];

export const parseReply = ({ip, port, data}: UdpDatagram): Evidence[] => {
  const buffer = Buffer.from(data);
  return udpProtocols.flatMap(protocol =>
    parseSafely(() => protocol.parseReply(buffer, {ip, port})),
  );
};
