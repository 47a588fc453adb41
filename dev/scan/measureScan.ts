import {isDeviceFlagged} from '../../domain/wifi/networkDevice';
import type {
  NetworkScanOptions,
  NetworkScanResult,
  NetworkScanServices,
} from '../../domain/wifi/networkScan';
import {scanNetwork} from '../../domain/wifi/scanNetwork';

export interface ScanReport extends NetworkScanResult {
  durationMs: number;
  /** When the first and the last flagged device were first reported with a badge. */
  firstFlagMs: number | null;
  lastFlagMs: number | null;
}

export const measureScan = async (
  services: NetworkScanServices,
  options: Omit<NetworkScanOptions, 'onProgress'>,
): Promise<ScanReport> => {
  const startMs = services.clock.getMonotonicTimeMs();
  const getElapsedMs = () =>
    Math.round(services.clock.getMonotonicTimeMs() - startMs);
  const flagTimesMsByIp = new Map<string, number>();
  const result = await scanNetwork(services, {
    ...options,
    onProgress: ({devices}) =>
      devices
        .filter(
          device => isDeviceFlagged(device) && !flagTimesMsByIp.has(device.ip),
        )
        .forEach(({ip}) => flagTimesMsByIp.set(ip, getElapsedMs())),
  });
  const durationMs = getElapsedMs();
  const flagTimesMs = result.devices
    .filter(isDeviceFlagged)
    .map(({ip}) => flagTimesMsByIp.get(ip) ?? durationMs)
    .sort((a, b) => a - b);
  return {
    durationMs,
    firstFlagMs: flagTimesMs.at(0) ?? null,
    lastFlagMs: flagTimesMs.at(-1) ?? null,
    ...result,
  };
};
