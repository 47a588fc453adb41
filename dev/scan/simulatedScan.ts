// Runs the scanner on a simulated network and a virtual clock, for tests.
import {
  isDeviceFlagged,
  type NetworkDevice,
} from '../../domain/wifi/networkDevice';
import type {
  NetworkScanOptions,
  NetworkScanProgress,
} from '../../domain/wifi/networkScan';
import {scanNetwork} from '../../domain/wifi/scanNetwork';
import {FakeLan, type FakeHost} from '../fakes/lan/FakeLan';
import {sampleConnection} from '../fakes/lan/sampleLans';
import {VirtualClock} from '../fakes/VirtualClock';

type SimulatedLan = FakeLan & {clock: VirtualClock};

export const createLan = (hosts: FakeHost[]): SimulatedLan => {
  const clock = new VirtualClock();
  return Object.assign(new FakeLan(clock, hosts), {clock});
};

export const getIps = (devices: {ip: string}[]): string[] =>
  devices.map(({ip}) => ip);

export const getFlaggedIps = (devices: NetworkDevice[]): string[] =>
  getIps(devices.filter(isDeviceFlagged));

export const startScan = (
  lan: SimulatedLan,
  options?: Partial<NetworkScanOptions>,
) => {
  const controller = new AbortController();
  const reports: (NetworkScanProgress & {timeMs: number})[] = [];
  const result = scanNetwork(lan, {
    ...sampleConnection,
    signal: controller.signal,
    onProgress: progress =>
      reports.push({...progress, timeMs: lan.clock.getTimeMs()}),
    ...options,
  });
  return {result, reports, stop: () => controller.abort()};
};

export const runScan = async (
  lan: SimulatedLan,
  options?: Partial<NetworkScanOptions>,
) => {
  const {result, reports} = startScan(lan, options);
  await lan.clock.runTimers();
  return {...(await result), reports};
};
