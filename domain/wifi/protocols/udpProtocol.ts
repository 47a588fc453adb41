import type {Buffer} from 'buffer';
import type {Evidence} from '../evidence';

export interface UdpProtocol {
  port: number;
  /** A multicast address, `broadcast`, or null when it is sent by unicast only. */
  group: string | null;
  createQueries(destinationIp: string): Uint8Array[];
  /**
   * Gets every datagram, since replies can come from any port. Returns nothing
   * for another protocol's datagram and may throw for a malformed one.
   */
  parseReply(data: Buffer, sender: {ip: string; port: number}): Evidence[];
}
