import pLimit from 'p-limit';
import type {UdpDatagram} from '../../services/UdpClient';
import {parseReply, udpProtocols} from './protocols/udpProtocols';
import {createHttpRequest} from './protocols/http';
import {pppp} from './protocols/pppp';
import {createReverseQuery, parseReverseReply} from './protocols/reverseDns';
import {parseDescriptionLocation} from './protocols/ssdp';
import type {UdpProtocol} from './protocols/udpProtocol';
import {parseDescription} from './protocols/upnpDescription';
import type {ScanContext} from './scanContext';
import {MAX_SOCKET_COUNT} from './UdpTransport';

const DNS_PORT = 53;
const MAX_DESCRIPTIONS_PER_HOST = 3;

// Wi-Fi does not retransmit multicast, and SSDP replies come up to 1 s late.
const GROUP_TIMING = {attemptCount: 3, listenMs: 1100};
const SWEEP_TIMING = {attemptCount: 1, listenMs: 500};
const LIVE_HOST_TIMING = {attemptCount: 2, listenMs: 400};

const createRequests = (protocols: UdpProtocol[], ip: string): UdpDatagram[] =>
  protocols.flatMap(({port, createQueries}) =>
    createQueries(ip).map(data => ({ip, port, data})),
  );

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

const recordReply = (context: ScanContext, datagram: UdpDatagram) => {
  const {hosts, scope} = context;
  hosts.confirmHost(datagram.ip, parseReply(datagram));
  const location = parseDescriptionLocation(datagram);
  if (location && hosts.has(datagram.ip)) {
    scope.startTask(() => fetchDescription(context, datagram.ip, location));
  }
};

const sendQueries = (
  context: ScanContext,
  protocols: UdpProtocol[],
  ip: string,
  timing: typeof SWEEP_TIMING,
) =>
  context.udp.exchange({
    ...timing,
    requests: createRequests(protocols, ip),
    onReply: datagram => recordReply(context, datagram),
  });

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
export const lookUpHostname = async (
  {udp, hosts, gateway}: ScanContext,
  ip: string,
) => {
  if (gateway === null) {
    return;
  }
  await udp.exchange({
    ...LIVE_HOST_TIMING,
    endsOnFirstReply: true,
    requests: [{ip: gateway, port: DNS_PORT, data: createReverseQuery(ip)}],
    onReply: ({ip: senderIp, data}) => {
      const evidence = senderIp === gateway ? parseReverseReply(data, ip) : [];
      if (evidence.length > 0) {
        hosts.confirmHost(ip, evidence);
      }
    },
  });
};
