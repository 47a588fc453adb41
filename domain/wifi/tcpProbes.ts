import pLimit from 'p-limit';
import {CONTROL_PORT, HTTP_PORT, probedPorts, RTSP_PORT} from './ports';
import {parseBanner} from './protocols/banner';
import {createHttpRequest} from './protocols/http';
import {createRtspRequest} from './protocols/rtsp';
import type {ScanContext} from './scanContext';
import {MAX_CONNECTION_COUNT, type TcpStatus} from './TcpTransport';

/** One pass each. 554 is first, so that most cameras are flagged by their first probe. */
export const sweepPorts = [RTSP_PORT, HTTP_PORT];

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
  const {subnet, hosts, silentProbeCounts} = context;
  // Feeding the transport's queue gradually lets a live host's port probes run
  // ahead of the remaining addresses.
  const limit = pLimit(MAX_CONNECTION_COUNT);
  const probeAddress = async (ip: string, port: number) => {
    if (!hosts.has(ip)) {
      await probePort(context, ip, port);
    }
    if (!hosts.has(ip)) {
      silentProbeCounts.set(ip, (silentProbeCounts.get(ip) ?? 0) + 1);
    }
  };
  await Promise.all(
    sweepPorts.flatMap(port =>
      subnet.targetIps.map(ip => limit(probeAddress, ip, port)),
    ),
  );
};

export const probeHostPorts = async (context: ScanContext, ip: string) => {
  let acceptsEveryPort = false;
  await context.tcp.probe({
    ip,
    port: CONTROL_PORT,
    onStatus: status => {
      acceptsEveryPort = status === 'open';
      context.hosts.updateHost(ip, () => ({acceptsEveryPort}));
    },
  });
  const ports = acceptsEveryPort
    ? sweepPorts
    : probedPorts.map(({port}) => port);
  await Promise.all(ports.map(port => probePort(context, ip, port)));
};
