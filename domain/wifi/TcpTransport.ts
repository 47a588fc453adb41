import {Buffer} from 'buffer';
import pLimit, {type LimitFunction} from 'p-limit';
import type {
  TcpClient,
  TcpConnection,
  TcpConnectResult,
} from '../../services/TcpClient';
import type {TaskScope} from './TaskScope';

export const MAX_CONNECTION_COUNT = 32;
const CONNECT_TIMEOUT_MS = 400;
const REPLY_TIMEOUT_MS = 800;
const MAX_REPLY_BYTES = 16_384;

export type TcpStatus = TcpConnectResult['status'];

export interface TcpRequest {
  text: string;
  /** Lets the read end before the peer closes the connection. */
  isReplyComplete(reply: Buffer): boolean;
}

interface TcpProbe {
  ip: string;
  port: number;
  request?: TcpRequest;
  /** Called before the reply is read. */
  onStatus?(status: TcpStatus): void;
}

// Shared between scans, because a stopped scan's connects are still pending
// when the next scan starts.
const limitsByClient = new WeakMap<TcpClient, LimitFunction>();

/** Applies the scan's concurrency, time and size limits to every connection. */
export class TcpTransport {
  /** False while every connect has failed on the phone itself. */
  hasSentProbe = false;

  private readonly client: TcpClient;
  private readonly scope: TaskScope;
  private readonly limit: LimitFunction;

  constructor(client: TcpClient, scope: TaskScope) {
    this.client = client;
    this.scope = scope;
    this.limit = limitsByClient.get(client) ?? pLimit(MAX_CONNECTION_COUNT);
    limitsByClient.set(client, this.limit);
  }

  /** Resolves to the reply to `request`, or null when there was none. */
  probe({ip, port, request, onStatus}: TcpProbe): Promise<Buffer | null> {
    return this.limit(async () => {
      if (this.scope.isClosed) {
        return null;
      }
      const result = await this.client.connect(ip, port, CONNECT_TIMEOUT_MS);
      this.hasSentProbe ||= result.status !== 'unreachable';
      onStatus?.(result.status);
      if (result.status !== 'open') {
        return null;
      }
      const reply =
        request && (await this.exchange(result.connection, request));
      result.connection.close();
      return reply?.length ? reply : null;
    });
  }

  private async exchange(connection: TcpConnection, request: TcpRequest) {
    let reply = Buffer.alloc(0);
    await this.scope.wait(REPLY_TIMEOUT_MS, finish => {
      connection.onClose(finish);
      connection.onData(data => {
        const length = Math.min(reply.length + data.length, MAX_REPLY_BYTES);
        reply = Buffer.concat([reply, Buffer.from(data)], length);
        if (length === MAX_REPLY_BYTES || request.isReplyComplete(reply)) {
          finish();
        }
      });
      connection.write(Buffer.from(request.text));
    });
    return reply;
  }
}
