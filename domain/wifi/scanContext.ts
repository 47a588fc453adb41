import type {HostTable} from './HostTable';
import type {Subnet} from './subnet';
import type {TaskScope} from './TaskScope';
import type {TcpTransport} from './TcpTransport';
import type {UdpTransport} from './UdpTransport';

/** What the concurrent steps of one scan share. */
export interface ScanContext {
  subnet: Subnet;
  gateway: string | null;
  scope: TaskScope;
  tcp: TcpTransport;
  udp: UdpTransport;
  hosts: HostTable;
  /** The number of unanswered sweep probes, by address. */
  silentProbeCounts: Map<string, number>;
  /** `ip:port` of each port that has accepted or refused a connection. */
  answeredEndpoints: Set<string>;
  /** Live hosts that left the control port unanswered. */
  filteringIps: Set<string>;
  /** The UPnP descriptions that have been requested. */
  descriptionUrlsByIp: Map<string, Set<string>>;
}
