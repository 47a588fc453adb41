import {getValues} from './evidence';
import type {Host} from './host';
import {HTTP_PORT, streamPorts, sweepPorts} from './ports';

const MIN_GROUP_SIZE = 16;
const MIN_GROUP_SIZE_IN_SMALL_SUBNET = 4;

interface SweepSummary {
  targetCount: number;
  gateway: string | null;
  /** The most sweep probes that any one unused address has left unanswered. */
  maxSilentProbeCount: number;
}

const getTcpSignature = (host: Host): string =>
  JSON.stringify([
    host.acceptsEveryPort,
    [...host.acceptingPorts].sort((a, b) => a - b),
    host.protocolsByPort,
    getValues(host.evidence, 'banner').sort(),
  ]);

const groupBySignature = (hosts: Host[]): Host[][] => {
  const groups = new Map<string, Host[]>();
  for (const host of hosts) {
    const signature = getTcpSignature(host);
    const group = groups.get(signature) ?? [];
    group.push(host);
    groups.set(signature, group);
  }
  return [...groups.values()];
};

const hasHttpPort = ({acceptingPorts}: Host): boolean =>
  acceptingPorts.includes(HTTP_PORT);

const hasStreamPort = ({acceptingPorts}: Host): boolean =>
  streamPorts.some(port => acceptingPorts.includes(port));

/**
 * Some gateways accept or refuse TCP on behalf of every address. Those
 * addresses answer identically and nothing else confirms them. A crowded
 * network looks similar, but leaves some address silent.
 */
export const findProxiedIps = (
  hosts: Host[],
  {targetCount, gateway, maxSilentProbeCount}: SweepSummary,
): Set<string> => {
  const minGroupSize = Math.max(
    MIN_GROUP_SIZE_IN_SMALL_SUBNET,
    Math.min(MIN_GROUP_SIZE, targetCount / 2),
  );
  // A captive portal answers only on port 80, which the last sweep pass probes.
  const hasSilentCounterexample = (group: Host[]) =>
    maxSilentProbeCount >= (group.every(hasHttpPort) ? sweepPorts.length : 1);
  const isProxied = (group: Host[]) =>
    group.length >= minGroupSize &&
    (!hasSilentCounterexample(group) ||
      group.every(host => host.acceptsEveryPort) ||
      (group.length > targetCount / 2 && group.every(hasStreamPort)));

  const unconfirmedHosts = hosts.filter(
    host => !host.isConfirmed && host.ip !== gateway,
  );
  const proxiedHosts = groupBySignature(unconfirmedHosts)
    .filter(isProxied)
    .flat();
  // The signature of a host that is still being probed matches no group yet.
  const pendingHosts =
    proxiedHosts.length > 0
      ? unconfirmedHosts.filter(host => !host.isInspected)
      : [];
  return new Set([...proxiedHosts, ...pendingHosts].map(host => host.ip));
};
