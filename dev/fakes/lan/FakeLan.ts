import type {Clock} from '../../../services/Clock';
import type {MdnsBrowser} from '../../../services/MdnsBrowser';
import type {FakeHost} from './fakeHost';
import {FakeTcpClient} from './FakeTcpClient';
import {FakeUdpClient} from './FakeUdpClient';

export type {FakeHost} from './fakeHost';

const DEFAULT_LATENCY_MS = 12;
const MDNS_DELAY_MS = 250;

/** A Wi-Fi network of simulated sockets. All delays run on the given clock. */
export class FakeLan {
  readonly clock: Clock;
  hosts: FakeHost[];
  /** Every destination of a connect or a datagram. */
  readonly contactedIps = new Set<string>();
  /** False makes multicast and broadcast sends fail, as on iOS without the entitlement. */
  allowsMulticast = true;
  /** True makes every connect and send fail on the phone, as under a VPN. */
  isBlocked = false;

  readonly tcpClient = new FakeTcpClient(this);
  readonly udpClient = new FakeUdpClient(this);
  readonly mdnsBrowser: MdnsBrowser = {
    browse: (types, onService) =>
      this.clock.startTimer(MDNS_DELAY_MS, () => {
        const hosts = this.isBlocked ? [] : this.hosts;
        for (const {ip, mdnsServices = []} of hosts) {
          mdnsServices
            .filter(({type}) => types.includes(type))
            .forEach(service =>
              onService({hostname: null, ips: [ip], txt: {}, ...service}),
            );
        }
      }),
  };

  constructor(clock: Clock, hosts: FakeHost[]) {
    this.clock = clock;
    this.hosts = hosts;
  }

  findHost(ip: string): FakeHost | undefined {
    return this.hosts.find(host => host.ip === ip);
  }

  scheduleReply(host: FakeHost, onReply: () => void) {
    return this.clock.startTimer(host.latencyMs ?? DEFAULT_LATENCY_MS, onReply);
  }
}
