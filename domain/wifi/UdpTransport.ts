import pLimit from 'p-limit';
import type {UdpClient, UdpDatagram, UdpSocket} from '../../services/UdpClient';
import type {TaskScope} from './TaskScope';

/** With the TCP connections, well below iOS's 256 file descriptors. */
export const MAX_SOCKET_COUNT = 64;
const MAX_DATAGRAM_BYTES = 9000;
const MAX_REPLIES_PER_SENDER = 64;

interface UdpExchange {
  /** All to one IP address. */
  requests: UdpDatagram[];
  /** Each attempt sends every request and then listens for `listenMs`. */
  attemptCount: number;
  listenMs: number;
  endsOnFirstReply?: boolean;
  onReply(datagram: UdpDatagram): void;
}

/**
 * Gives each destination its own socket. On iOS a failed send closes the
 * socket, which would lose the replies of every other host that shared it.
 */
export class UdpTransport {
  /** The destinations of at least one successful send. */
  readonly reachedIps = new Set<string>();

  private readonly client: UdpClient;
  private readonly scope: TaskScope;
  private readonly limit = pLimit(MAX_SOCKET_COUNT);

  constructor(client: UdpClient, scope: TaskScope) {
    this.client = client;
    this.scope = scope;
  }

  /** Never rejects: `reachedIps` tells whether sending works at all. */
  exchange(exchange: UdpExchange): Promise<void> {
    return this.limit(async () => {
      if (this.scope.isClosed) {
        return;
      }
      let isAnswered = false;
      let endAttempt = () => {};
      const onReply = this.limitReplies(datagram => {
        exchange.onReply(datagram);
        if (exchange.endsOnFirstReply) {
          isAnswered = true;
          endAttempt();
        }
      });
      const socket = await this.client.openSocket(onReply).catch(() => null);
      if (!socket) {
        return;
      }
      for (
        let index = 0;
        index < exchange.attemptCount && !isAnswered;
        index++
      ) {
        await this.scope.wait(exchange.listenMs, finish => {
          endAttempt = finish;
          this.sendAll(socket, exchange.requests, finish);
        });
      }
      socket.close();
    });
  }

  private async sendAll(
    socket: UdpSocket,
    requests: UdpDatagram[],
    onAllFailed: () => void,
  ) {
    const results = await Promise.allSettled(
      requests.map(async request => {
        await socket.send(request);
        this.reachedIps.add(request.ip);
      }),
    );
    if (results.every(({status}) => status === 'rejected')) {
      onAllFailed();
    }
  }

  private limitReplies(onReply: UdpExchange['onReply']) {
    const replyCountsByIp = new Map<string, number>();
    return (datagram: UdpDatagram) => {
      const replyCount = (replyCountsByIp.get(datagram.ip) ?? 0) + 1;
      replyCountsByIp.set(datagram.ip, replyCount);
      if (
        replyCount <= MAX_REPLIES_PER_SENDER &&
        datagram.data.length <= MAX_DATAGRAM_BYTES
      ) {
        onReply(datagram);
      }
    };
  }
}
