import pLimit from 'p-limit';
import type {UdpDatagram} from '../../services/UdpClient';
import {parseReply, udpProtocols} from './protocols/udpProtocols';
import {createHttpRequest} from './protocols/http';
import {pppp} from './protocols/pppp';
import {createReverseQuery, parseReverseReply} from './protocols/reverseDns';
import {parseDescriptionLocation} from './protocols/ssdp';
import type {UdpProtocol} from './protocols/udpProtocol';
import {unicastMdns} from './protocols/unicastMdns';
import {parseDescription} from './protocols/upnpDescription';
import type {ScanContext} from './scanContext';
import {MAX_SOCKET_COUNT, type ExchangeTiming} from './UdpTransport';

const DNS_PORT = 53;
const MAX_DESCRIPTIONS_PER_HOST = 3;

// Wi-Fi does not retransmit multicast, and SSDP replies come up to 1 s late.
const GROUP_TIMING = {attemptCount: 3, listenMs: 1100};
const SWEEP_TIMING = {attemptCount: 1, listenMs: 500};
const LIVE_HOST_TIMING = {attemptCount: 2, listenMs: 400};
const DNS_TIMING = {attemptCount: 2, listenMs: 150};

const fetchDescription = async (
  {tcp, hosts, descriptionUrlsByIp}: ScanContext,
  ip: string,
  {port, path}: {port: number; path: string},
) => {
  const urls = descriptionUrlsByIp.get(ip) ?? new Set();
  const url = `${port}${path}`;
  if (urls.has(url) || urls.size >= MAX_DESCRIPTIONS_PER_HOST) {
    return;
  }
  descriptionUrlsByIp.set(ip, urls.add(url));
  const request = createHttpRequest(ip, port, path);
  const reply = await tcp.probe({ip, port, request});
  if (reply) {
    hosts.addEvidence(ip, parseDescription(reply));
  }
};

export const recordDatagram = (context: ScanContext, datagram: UdpDatagram) => {
  const {hosts, scope, gateway} = context;
  if (datagram.ip === gateway && datagram.port === DNS_PORT) {
    hosts.markAlive(gateway);
    // A lease outlives its device, so a name alone does not make a host alive.
    parseReverseReply(datagram.data)
      .filter(({ip}) => hosts.has(ip))
      .forEach(({ip, evidence}) => hosts.confirmHost(ip, evidence));
    return;
  }
  // A gateway that relays mDNS lists the service types of other networks as its own.
  const mayBeRelayed =
    datagram.ip === gateway && datagram.port === unicastMdns.port;
  hosts.confirmHost(
    datagram.ip,
    parseReply(datagram).filter(
      ({field}) => !(mayBeRelayed && field === 'service'),
    ),
  );
  const location = parseDescriptionLocation(datagram);
  if (location && hosts.has(datagram.ip)) {
    scope.startTask(() => fetchDescription(context, datagram.ip, location));
  }
};

const sendQueries = (
  {udp}: ScanContext,
  protocols: UdpProtocol[],
  ip: string,
  timing: ExchangeTiming,
) =>
  udp.exchange(
    protocols.flatMap(({port, createQueries}) =>
      createQueries(ip).map(data => ({ip, port, data})),
    ),
    timing,
  );

/** Fails on an iPhone without the multicast entitlement; `sweepUdp` covers that. */
export const queryGroups = (context: ScanContext) =>
  Promise.all(
    udpProtocols.map(protocol => {
      const {group} = protocol;
      const ip = group === 'broadcast' ? context.subnet.broadcastIp : group;
      return ip && sendQueries(context, [protocol], ip, GROUP_TIMING);
    }),
  );

/** Finds hosts that ignore TCP. PPPP is repeated, being some cameras' only reply. */
export const sweepUdp = async (context: ScanContext) => {
  // Feeding the transport's queue gradually lets live hosts' queries run first.
  const limit = pLimit(MAX_SOCKET_COUNT);
  const queryAddress = async (protocols: UdpProtocol[], ip: string) => {
    if (!context.hosts.has(ip) && !context.scope.isClosed) {
      await sendQueries(context, protocols, ip, SWEEP_TIMING);
    }
  };
  await Promise.all(
    [udpProtocols, [pppp]].flatMap(protocols =>
      context.subnet.targetIps.map(ip => limit(queryAddress, protocols, ip)),
    ),
  );
};

export const queryHost = (context: ScanContext, ip: string) =>
  sendQueries(context, udpProtocols, ip, LIVE_HOST_TIMING);

/** Many routers serve the names that their DHCP clients gave. */
export const lookUpHostname = ({udp, gateway}: ScanContext, ip: string) =>
  gateway &&
  udp.exchange(
    [{ip: gateway, port: DNS_PORT, data: createReverseQuery(ip)}],
    DNS_TIMING,
  );
