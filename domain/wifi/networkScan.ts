import type {Clock} from '../../services/Clock';
import type {MdnsBrowser} from '../../services/MdnsBrowser';
import type {TcpClient} from '../../services/TcpClient';
import type {UdpClient} from '../../services/UdpClient';
import type {ScanLimitation} from '../scans/limitations';
import type {NetworkDevice} from './networkDevice';

export interface NetworkScanServices {
  clock: Clock;
  tcpClient: TcpClient;
  udpClient: UdpClient;
  mdnsBrowser: MdnsBrowser;
}

export interface NetworkScanProgress {
  /** Completed share of the work, 0–1. Never decreases. */
  fraction: number;
  /** Ordered by IP address. */
  devices: NetworkDevice[];
}

export interface NetworkScanOptions {
  address: string;
  netmask: string;
  gateway: string | null;
  /** Aborting resolves the scan at once with the devices found so far. */
  signal: AbortSignal;
  onProgress(progress: NetworkScanProgress): void;
}

export interface NetworkScanResult {
  devices: NetworkDevice[];
  limitations: ScanLimitation[];
}
