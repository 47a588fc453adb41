import type {MdnsService} from '../../../services/MdnsBrowser';

/** Returns the chunks of a reply. With none, the connection stays open and silent. */
export type TcpResponder = (request: string) => Iterable<string>;

export type UdpResponder = (request: Uint8Array) => Uint8Array | null;

export interface FakeHost {
  ip: string;
  /** Served by reverse DNS from the host with `servesDns`. */
  dhcpName?: string;
  servesDns?: boolean;
  latencyMs?: number;
  tcpPorts?: Record<number, TcpResponder>;
  /** What any other TCP port does. Defaults to `refuse`. */
  otherTcpPorts?: 'refuse' | 'drop' | 'accept';
  /** Drops this many connects first, like a radio that is asleep. */
  droppedConnectCount?: number;
  udpPorts?: Record<number, UdpResponder>;
  ignoresMulticast?: boolean;
  mdnsServices?: (Pick<MdnsService, 'type' | 'name'> & Partial<MdnsService>)[];
}
