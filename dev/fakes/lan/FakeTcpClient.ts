import {Buffer} from 'buffer';
import type {
  TcpClient,
  TcpConnection,
  TcpConnectResult,
} from '../../../services/TcpClient';
import type {FakeHost, TcpResponder} from './fakeHost';
import type {FakeLan} from './FakeLan';
import {silentPort} from './responders';

export class FakeTcpClient implements TcpClient {
  /** Pending connects and open connections. */
  connectionCount = 0;
  peakConnectionCount = 0;
  readonly requests: string[] = [];

  private readonly lan: FakeLan;
  private readonly connectCountsByIp = new Map<string, number>();

  constructor(lan: FakeLan) {
    this.lan = lan;
  }

  async connect(ip: string, port: number, timeoutMs: number) {
    this.lan.contactedIps.add(ip);
    this.connectionCount++;
    this.peakConnectionCount = Math.max(
      this.peakConnectionCount,
      this.connectionCount,
    );
    const result = await this.simulateHandshake(ip, port, timeoutMs);
    if (result.status !== 'open') {
      this.connectionCount--;
    }
    return result;
  }

  private async simulateHandshake(
    ip: string,
    port: number,
    timeoutMs: number,
  ): Promise<TcpConnectResult> {
    if (this.lan.isBlocked) {
      return {status: 'unreachable'};
    }
    const connectCount = (this.connectCountsByIp.get(ip) ?? 0) + 1;
    this.connectCountsByIp.set(ip, connectCount);
    const host = this.lan.findHost(ip);
    const responder =
      host?.tcpPorts?.[port] ??
      (host?.otherTcpPorts === 'accept' ? silentPort : null);
    if (
      !host ||
      connectCount <= (host.droppedConnectCount ?? 0) ||
      (!responder && host.otherTcpPorts === 'drop')
    ) {
      await new Promise<void>(resolve =>
        this.lan.clock.startTimer(timeoutMs, resolve),
      );
      return {status: 'timeout'};
    }
    await new Promise<void>(resolve => this.lan.scheduleReply(host, resolve));
    return responder
      ? {status: 'open', connection: this.createConnection(host, responder)}
      : {status: 'refused'};
  }

  private createConnection(
    host: FakeHost,
    responder: TcpResponder,
  ): TcpConnection {
    let dataListener: ((data: Uint8Array) => void) | undefined;
    let closeListener: (() => void) | undefined;
    let cancelDelivery: (() => void) | undefined;
    const deliverChunks = (chunks: Iterator<string>, hasSentChunk: boolean) => {
      cancelDelivery = this.lan.scheduleReply(host, () => {
        const chunk = chunks.next();
        if (!chunk.done) {
          deliverChunks(chunks, true);
          dataListener?.(Buffer.from(chunk.value));
        } else if (hasSentChunk) {
          closeListener?.();
        }
      });
    };
    return {
      write: data => {
        const request = Buffer.from(data).toString();
        this.requests.push(request);
        deliverChunks(responder(request)[Symbol.iterator](), false);
      },
      onData: listener => {
        dataListener = listener;
      },
      onClose: listener => {
        closeListener = listener;
      },
      close: () => {
        cancelDelivery?.();
        this.connectionCount--;
      },
    };
  }
}
