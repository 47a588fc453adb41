import type {
  UdpClient,
  UdpDatagram,
  UdpSocket,
} from '../../../services/UdpClient';
import type {FakeHost} from './fakeHost';
import type {FakeLan} from './FakeLan';
import {createDnsResponder} from './responders';

const DNS_PORT = 53;

const isGroupAddress = (ip: string): boolean => /^(224|239)\.|\.255$/.test(ip);

/** Follows iOS, where a failed send closes the socket and never settles. */
export class FakeUdpClient implements UdpClient {
  socketCount = 0;
  peakSocketCount = 0;
  /** True makes a send to an unused address fail, as iOS does once ARP has failed. */
  failsForUnusedAddresses = false;

  private readonly lan: FakeLan;

  constructor(lan: FakeLan) {
    this.lan = lan;
  }

  async openSocket(
    onDatagram: (datagram: UdpDatagram) => void,
  ): Promise<UdpSocket> {
    let isOpen = true;
    this.socketCount++;
    this.peakSocketCount = Math.max(this.peakSocketCount, this.socketCount);
    return {
      send: async ({ip, port, data}) => {
        this.lan.contactedIps.add(ip);
        isOpen &&= this.canSendTo(ip);
        if (!isOpen) {
          return new Promise(() => {});
        }
        for (const host of this.getRecipients(ip)) {
          const reply = this.getResponder(host, port)?.(data);
          if (reply) {
            this.lan.scheduleReply(
              host,
              () => isOpen && onDatagram({ip: host.ip, port, data: reply}),
            );
          }
        }
      },
      close: () => {
        isOpen = false;
        this.socketCount--;
      },
    };
  }

  private canSendTo(ip: string): boolean {
    if (this.lan.isBlocked) {
      return false;
    }
    return isGroupAddress(ip)
      ? this.lan.allowsMulticast
      : !this.failsForUnusedAddresses || this.lan.findHost(ip) !== undefined;
  }

  private getRecipients(ip: string): FakeHost[] {
    return isGroupAddress(ip)
      ? this.lan.hosts.filter(host => !host.ignoresMulticast)
      : [this.lan.findHost(ip) ?? []].flat();
  }

  private getResponder(host: FakeHost, port: number) {
    return host.servesDns && port === DNS_PORT
      ? createDnsResponder(ip => this.lan.findHost(ip)?.dhcpName)
      : host.udpPorts?.[port];
  }
}
