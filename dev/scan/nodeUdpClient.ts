import dgram from 'node:dgram';
import {once} from 'node:events';
import type {UdpClient} from '../../services/UdpClient';

export const createNodeUdpClient = (localAddress: string): UdpClient => ({
  openSocket: async onDatagram => {
    const socket = dgram.createSocket('udp4', (data, {address, port}) =>
      onDatagram({ip: address, port, data}),
    );
    await once(socket.bind(0, localAddress), 'listening');
    socket.setBroadcast(true);
    socket.setMulticastInterface(localAddress);
    return {
      send: ({ip, port, data}) =>
        new Promise((resolve, reject) =>
          socket.send(data, port, ip, error =>
            error ? reject(error) : resolve(),
          ),
        ),
      close: () => socket.close(),
    };
  },
});
