import type {ScanLimitation} from '../scans/limitations';
import {findProxiedIps} from './findProxiedIps';
import type {Host} from './host';
import {sweepPorts} from './ports';
import type {ScanContext} from './scanContext';

/** The hosts to list: all that answered, except those that a gateway imitates. */
export const getVisibleHosts = (context: ScanContext): Host[] => {
  const {hosts, subnet, gateway, silentProbeCounts} = context;
  const liveHosts = hosts.getHosts();
  const proxiedIps = findProxiedIps(liveHosts, {
    targetCount: subnet.targetIps.length,
    gateway,
    maxSilentProbeCount: Math.max(
      0,
      ...[...silentProbeCounts]
        .filter(([ip]) => !hosts.has(ip))
        .map(([, count]) => count),
    ),
  });
  return liveHosts.filter(({ip}) => !proxiedIps.has(ip));
};

/** An address is done when every sweep probe was silent or its host is inspected. */
export const getCompletedAddressShare = (context: ScanContext): number => {
  const {hosts, subnet, silentProbeCounts} = context;
  const silentShares = subnet.targetIps
    .filter(ip => !hosts.has(ip))
    .map(ip => (silentProbeCounts.get(ip) ?? 0) / sweepPorts.length);
  const inspectedCount = hosts
    .getHosts()
    .filter(host => host.isInspected).length;
  const completedCount = silentShares.reduce(
    (sum, share) => sum + share,
    inspectedCount,
  );
  return completedCount / Math.max(subnet.targetIps.length, 1);
};

export const getLimitations = (
  context: ScanContext,
  {isComplete, hasMdnsError}: {isComplete: boolean; hasMdnsError: boolean},
): ScanLimitation[] => {
  const {hosts, subnet, gateway, tcp, udp} = context;
  const visibleHosts = getVisibleHosts(context);
  const routerIp = gateway ?? subnet.targetIps[0];
  const hasTargets = subnet.targetIps.length > 0;
  const isTcpBlocked = isComplete && hasTargets && !tcp.hasSentProbe;
  const isUdpBlocked =
    isComplete &&
    hasTargets &&
    !subnet.targetIps.some(ip => udp.reachedIps.has(ip));
  const conditions: [ScanLimitation, boolean][] = [
    ['socketsBlocked', isTcpBlocked],
    [
      'fewDevices',
      isComplete &&
        !isTcpBlocked &&
        visibleHosts.every(({ip}) => ip === routerIp),
    ],
    ['largerSubnet', subnet.isLargerThanSweep],
    ['proxiedResponses', visibleHosts.length < hosts.getHosts().length],
    ['discoveryFailed', !isTcpBlocked && (hasMdnsError || isUdpBlocked)],
  ];
  return conditions
    .filter(([, isMet]) => isMet)
    .map(([limitation]) => limitation);
};
