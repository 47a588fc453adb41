import net from 'node:net';
import type {TcpClient, TcpConnection} from '../../services/TcpClient';

const wrapSocket = (socket: net.Socket): TcpConnection => ({
  write: data => socket.write(data),
  onData: listener => socket.on('data', listener),
  onClose: listener => socket.once('close', listener),
  close: () => socket.destroy(),
});

export const createNodeTcpClient = (localAddress: string): TcpClient => ({
  connect: (host, port, timeoutMs) =>
    new Promise(resolve => {
      const socket = net.connect({host, port, localAddress});
      const timer = setTimeout(() => {
        socket.destroy();
        resolve({status: 'timeout'});
      }, timeoutMs);
      socket.on('connect', () => {
        clearTimeout(timer);
        resolve({status: 'open', connection: wrapSocket(socket)});
      });
      socket.on('error', ({code}: NodeJS.ErrnoException) => {
        clearTimeout(timer);
        resolve({status: code === 'ECONNREFUSED' ? 'refused' : 'unreachable'});
      });
    }),
});
