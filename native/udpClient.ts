import UdpSockets from 'react-native-udp';
import type {UdpClient, UdpSocket} from '../services/UdpClient';

const EPHEMERAL_PORT = 0;

/** The library's typings inherit these from `events`, which has no typings here. */
interface SocketEvents {
  on(event: 'listening', listener: () => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  on(
    event: 'message',
    listener: (
      data: Uint8Array,
      sender: {address: string; port: number},
    ) => void,
  ): unknown;
}

type LibrarySocket = ReturnType<typeof UdpSockets.createSocket>;

const wrapSocket = (socket: LibrarySocket): UdpSocket => ({
  send: ({ip, port, data}) =>
    new Promise((resolve, reject) =>
      socket.send(data, 0, data.length, port, ip, error =>
        error ? reject(error) : resolve(),
      ),
    ),
  close: () => socket.close(),
});

export const udpClient: UdpClient = {
  openSocket: async onDatagram => {
    const socket = UdpSockets.createSocket({type: 'udp4'}) as LibrarySocket &
      SocketEvents;
    socket.on('message', (data, {address, port}) =>
      onDatagram({ip: address, port, data}),
    );
    try {
      await new Promise<void>((resolve, reject) => {
        socket.on('listening', resolve);
        // Stays attached: an `error` event without a listener throws.
        socket.on('error', reject);
        socket.bind(EPHEMERAL_PORT);
      });
    } catch (error) {
      socket.close();
      throw error;
    }
    socket.setBroadcast(true);
    return wrapSocket(socket);
  },
};
