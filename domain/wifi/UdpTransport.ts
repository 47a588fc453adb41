import pLimit from 'p-limit';
import type {UdpClient, UdpDatagram, UdpSocket} from '../../services/UdpClient';
import type {TaskScope} from './TaskScope';

/** With the TCP connections, well below iOS's 256 file descriptors. */
export const MAX_SOCKET_COUNT = 64;
const MAX_DATAGRAM_BYTES = 9000;
const MAX_BYTES_PER_SENDER = 131_072;

/** Each attempt sends every request and then listens for `listenMs`. */
export interface ExchangeTiming {
  attemptCount: number;
  listenMs: number;
}

/**
 * A pool of sockets, each lent to one destination at a time: on iOS a failed
 * send closes the socket, which would lose the replies of any host sharing it.
 * Pooled sockets stay open until the scan ends, so late replies still arrive.
 */
export class UdpTransport {
  /** The destinations of at least one successful send. */
  readonly reachedIps = new Set<string>();

  private readonly client: UdpClient;
  private readonly scope: TaskScope;
  private readonly onDatagram: (datagram: UdpDatagram) => void;
  private readonly limit = pLimit(MAX_SOCKET_COUNT);
  private readonly idleSockets: UdpSocket[] = [];
  private readonly byteCountsByIp = new Map<string, number>();

  constructor(
    client: UdpClient,
    scope: TaskScope,
    onDatagram: (datagram: UdpDatagram) => void,
  ) {
    this.client = client;
    this.scope = scope;
    this.onDatagram = onDatagram;
    scope.onClose(() =>
      this.idleSockets.splice(0).forEach(socket => socket.close()),
    );
  }

  /** `requests` all go to one address. Never rejects; failures show in `reachedIps`. */
  exchange(requests: UdpDatagram[], timing: ExchangeTiming): Promise<void> {
    return this.limit(async () => {
      const socket = !this.scope.isClosed && (await this.acquireSocket());
      if (!socket) {
        return;
      }
      const isUsable = await this.sendAndListen(socket, requests, timing);
      if (isUsable && !this.scope.isClosed) {
        this.idleSockets.push(socket);
      } else {
        socket.close();
      }
    });
  }

  private async acquireSocket(): Promise<UdpSocket | null> {
    return (
      this.idleSockets.pop() ??
      this.client
        .openSocket(datagram => this.receiveDatagram(datagram))
        .catch(() => null)
    );
  }

  /** Resolves to whether every send succeeded within the listening time. */
  private async sendAndListen(
    socket: UdpSocket,
    requests: UdpDatagram[],
    {attemptCount, listenMs}: ExchangeTiming,
  ): Promise<boolean> {
    let sentCount = 0;
    const sendRequest = async (request: UdpDatagram) => {
      await socket.send(request);
      sentCount++;
      this.reachedIps.add(request.ip);
    };
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      await this.scope.wait(listenMs, () =>
        Promise.allSettled(requests.map(sendRequest)),
      );
    }
    return sentCount === attemptCount * requests.length;
  }

  private receiveDatagram(datagram: UdpDatagram) {
    const {ip, data} = datagram;
    if (data.length === 0 || data.length > MAX_DATAGRAM_BYTES) {
      return;
    }
    const byteCount = (this.byteCountsByIp.get(ip) ?? 0) + data.length;
    this.byteCountsByIp.set(ip, byteCount);
    if (byteCount <= MAX_BYTES_PER_SENDER) {
      this.onDatagram(datagram);
    }
  }
}
