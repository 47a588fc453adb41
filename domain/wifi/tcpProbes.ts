import pLimit from 'p-limit';
import {CONTROL_PORT, corePorts, probedPorts, sweepPorts} from './ports';
import {parseBanner} from './protocols/banner';
import {createHttpRequest} from './protocols/http';
import {createRtspRequest} from './protocols/rtsp';
import type {ScanContext} from './scanContext';
import {MAX_CONNECTION_COUNT, type TcpStatus} from './TcpTransport';

/**
 * Every closed port of a host that filters ports costs a full timeout. A
 * captive portal makes all 253 addresses look like that, which would take minutes.
 */
const MAX_FULLY_PROBED_FILTERING_HOSTS = 16;

const requestFactories = {http: createHttpRequest, rtsp: createRtspRequest};

const isAnswer = (status: TcpStatus) =>
  status === 'open' || status === 'refused';

const probePort = async (
  {tcp, hosts, answeredEndpoints}: ScanContext,
  ip: string,
  port: number,
) => {
  if (answeredEndpoints.has(`${ip}:${port}`)) {
    return;
  }
  const protocol = probedPorts.find(entry => entry.port === port)?.protocol;
  const reply = await tcp.probe({
    ip,
    port,
    request: protocol && requestFactories[protocol](ip, port),
    onStatus: status => {
      if (isAnswer(status)) {
        answeredEndpoints.add(`${ip}:${port}`);
        hosts.markAlive(ip);
      }
      if (status === 'open') {
        hosts.updateHost(ip, ({acceptingPorts}) => ({
          acceptingPorts: [...new Set([...acceptingPorts, port])],
        }));
      }
    },
  });
  const banner = reply && parseBanner(reply);
  if (banner) {
    hosts.addEvidence(ip, banner.evidence);
    hosts.updateHost(ip, ({protocolsByPort}) => ({
      protocolsByPort: {...protocolsByPort, [port]: banner.protocol},
    }));
  }
};

export const sweepTcp = async (context: ScanContext) => {
  const {subnet, scope, hosts, silentProbeCounts} = context;
  // Feeding the transport's queue gradually lets a live host's port probes run
  // ahead of the remaining addresses.
  const limit = pLimit(MAX_CONNECTION_COUNT);
  const probeAddress = async (ip: string, port: number) => {
    if (!hosts.has(ip)) {
      await probePort(context, ip, port);
    }
    if (!hosts.has(ip) && !scope.isClosed) {
      silentProbeCounts.set(ip, (silentProbeCounts.get(ip) ?? 0) + 1);
    }
  };
  await Promise.all(
    sweepPorts.flatMap(port =>
      subnet.targetIps.map(ip => limit(probeAddress, ip, port)),
    ),
  );
};

const selectPorts = (
  {hosts, filteringIps}: ScanContext,
  ip: string,
  controlStatus: TcpStatus,
): number[] => {
  if (controlStatus === 'open') {
    return sweepPorts;
  }
  if (
    controlStatus === 'refused' ||
    filteringIps.size <= MAX_FULLY_PROBED_FILTERING_HOSTS
  ) {
    return probedPorts.map(({port}) => port);
  }
  return hosts.get(ip)?.isConfirmed ? corePorts : sweepPorts;
};

export const probeHostPorts = async (context: ScanContext, ip: string) => {
  const {tcp, hosts, filteringIps} = context;
  let ports: number[] = [];
  await tcp.probe({
    ip,
    port: CONTROL_PORT,
    onStatus: status => {
      if (!isAnswer(status)) {
        filteringIps.add(ip);
      }
      ports = selectPorts(context, ip, status);
      hosts.updateHost(ip, () => ({acceptsEveryPort: status === 'open'}));
    },
  });
  await Promise.all(ports.map(port => probePort(context, ip, port)));
};
