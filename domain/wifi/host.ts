import type {Evidence} from './evidence';

/** What the scan has observed at one live address. Replaced, never mutated. */
export interface Host {
  ip: string;
  evidence: Evidence[];
  /** Ports that accepted a connection. */
  acceptingPorts: number[];
  /** The protocol that answered, by port. */
  protocolsByPort: Partial<Record<number, 'http' | 'rtsp'>>;
  /** Null until the control port has been probed. */
  acceptsEveryPort: boolean | null;
  /** Answered over UDP or mDNS, or has a name in the router's DNS. */
  isConfirmed: boolean;
  isInspected: boolean;
}

export const createHost = (ip: string): Host => ({
  ip,
  evidence: [],
  acceptingPorts: [],
  protocolsByPort: {},
  acceptsEveryPort: null,
  isConfirmed: false,
  isInspected: false,
});

/** On a host that accepts every port, only a protocol reply shows a service. */
export const getOpenPorts = (host: Host): number[] =>
  host.acceptingPorts
    .filter(
      port =>
        host.acceptsEveryPort === false ||
        host.protocolsByPort[port] !== undefined,
    )
    .sort((a, b) => a - b);
