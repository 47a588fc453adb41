export interface UdpDatagram {
  ip: string;
  port: number;
  data: Uint8Array;
}

export interface UdpSocket {
  /** Rejects when the send fails; on iOS the socket is then closed. */
  send(datagram: UdpDatagram): Promise<void>;
  close(): void;
}

export interface UdpClient {
  /** Binds an unconnected socket to an ephemeral port. */
  openSocket(onDatagram: (datagram: UdpDatagram) => void): Promise<UdpSocket>;
}
