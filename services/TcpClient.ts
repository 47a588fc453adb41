export interface TcpConnection {
  write(data: Uint8Array): void;
  onData(listener: (data: Uint8Array) => void): void;
  /** Fires once, when the peer closes the connection or it fails. */
  onClose(listener: () => void): void;
  close(): void;
}

export type TcpConnectResult =
  | {status: 'open'; connection: TcpConnection}
  | {status: 'refused' | 'timeout' | 'unreachable'};

export interface TcpClient {
  /** Never rejects. The caller closes an open connection. */
  connect(
    ip: string,
    port: number,
    timeoutMs: number,
  ): Promise<TcpConnectResult>;
}
