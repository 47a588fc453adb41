import type {AppLifecycle} from '../../services/AppLifecycle';
import type {Network, WifiConnection} from '../../services/Network';
import type {
  NetworkScanOptions,
  NetworkScanResult,
  NetworkScanServices,
} from '../wifi/networkScan';
import {scanNetwork} from '../wifi/scanNetwork';
import type {ScanLimitation} from './limitations';
import type {ScanSummary} from './scanSummary';

interface WifiScanServices extends NetworkScanServices {
  appLifecycle: AppLifecycle;
  network: Network;
}

type WifiScanResult = NetworkScanResult & Pick<ScanSummary, 'status'>;

const detectInterruption = (
  initial: WifiConnection,
  current: WifiConnection | null,
): ScanLimitation | null => {
  if (current === null) {
    return 'wifiLost';
  }
  const hasOtherSsid =
    initial.ssid !== null &&
    current.ssid !== null &&
    initial.ssid !== current.ssid;
  return hasOtherSsid || initial.address !== current.address
    ? 'networkChanged'
    : null;
};

/** Scans the joined Wi-Fi network, and stops when the phone leaves it or the app is backgrounded. */
export const scanWifi = async (
  services: WifiScanServices,
  {
    controller,
    onProgress,
  }: {
    controller: AbortController;
    onProgress: NetworkScanOptions['onProgress'];
  },
): Promise<WifiScanResult> => {
  const {network, appLifecycle} = services;
  const connection = await network.getWifiConnection();
  if (connection === null) {
    return {devices: [], limitations: ['wifiLost'], status: 'stopped'};
  }

  const interruptions: ScanLimitation[] = [];
  const interruptScan = (reason: ScanLimitation | null) => {
    if (reason !== null && !controller.signal.aborted) {
      interruptions.push(reason);
      controller.abort();
    }
  };
  const verifyConnection = async () =>
    interruptScan(
      detectInterruption(connection, await network.getWifiConnection()),
    );
  const verifyForeground = () =>
    interruptScan(appLifecycle.isInForeground() ? null : 'appBackgrounded');

  const cleanups = [
    await network.bindToWifi(),
    network.onChange(verifyConnection),
    appLifecycle.onChange(verifyForeground),
  ];
  try {
    verifyForeground();
    const {devices, limitations} = await scanNetwork(services, {
      ...connection,
      signal: controller.signal,
      onProgress,
    });
    // Android sends no event for a move from one Wi-Fi network to another.
    await verifyConnection();
    return {
      devices,
      limitations: [...interruptions, ...limitations],
      status: controller.signal.aborted ? 'stopped' : 'complete',
    };
  } finally {
    cleanups.forEach(cleanup => cleanup());
  }
};
