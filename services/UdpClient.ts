export interface UdpDatagram {
  ip: string;
  port: number;
  data: Uint8Array;
}

export interface UdpSocket {
  /**
   * Resolves once the datagram is sent. A failed send rejects, or on iOS closes
   * the socket and never settles, so the caller needs a timeout.
   */
  send(datagram: UdpDatagram): Promise<void>;
  close(): void;
}

export interface UdpClient {
  /** Binds an unconnected socket that may broadcast to an ephemeral port. */
  openSocket(onDatagram: (datagram: UdpDatagram) => void): Promise<UdpSocket>;
}
