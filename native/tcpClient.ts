import TcpSockets from 'react-native-tcp-socket';
import type {
  TcpClient,
  TcpConnection,
  TcpConnectResult,
} from '../services/TcpClient';

/** Added to the native timeout, in case the native side never reports. */
const WATCHDOG_MARGIN_MS = 1600;

/** iOS reports this when the peer accepts and at once closes. */
const CLOSED_AFTER_ACCEPT = /disconnected before connect/i;

// Errors carry no code. Android's messages all contain "after 400ms", so the
// ones that name an errno are tested first.
const statusesByMessage = [
  [/ECONNREFUSED|connection refused/i, 'refused'],
  [/\bE(HOSTUNREACH|NETUNREACH|PERM|ACCES|MFILE|NONET)\b/, 'unreachable'],
  [/timed out|after \d+ms/i, 'timeout'],
] as const;

const closedConnection: TcpConnection = {
  write: () => {},
  onData: () => {},
  onClose: listener => listener(),
  close: () => {},
};

const classifyError = ({message}: Error): TcpConnectResult => {
  if (CLOSED_AFTER_ACCEPT.test(message)) {
    return {status: 'open', connection: closedConnection};
  }
  const entry = statusesByMessage.find(([pattern]) => pattern.test(message));
  return {status: entry?.[1] ?? 'unreachable'};
};

const wrapSocket = (socket: TcpSockets.Socket): TcpConnection => {
  let isClosed = false;
  const closed = new Promise<void>(resolve => {
    const markClosed = () => {
      isClosed = true;
      resolve();
    };
    socket
      .on('end', markClosed)
      .on('error', markClosed)
      .on('close', markClosed);
  });
  return {
    write: data => {
      // Writing to a closed socket throws, on Android inside the native module.
      if (!isClosed) {
        socket.write(data);
      }
    },
    // Data is a string only after `setEncoding`.
    onData: listener =>
      socket.on('data', data => typeof data !== 'string' && listener(data)),
    onClose: listener => closed.then(listener),
    close: () => socket.destroy(),
  };
};

// `interface: 'wifi'` is left out: it leaks a thread per connect and never
// unbinds the process. `network.bindToWifi` selects the network instead.
export const tcpClient: TcpClient = {
  connect: (host, port, timeoutMs) =>
    new Promise(resolve => {
      const socket = new TcpSockets.Socket();
      const watchdog = setTimeout(() => {
        socket.destroy();
        resolve({status: 'timeout'});
      }, timeoutMs + WATCHDOG_MARGIN_MS);
      const settleResult = (result: TcpConnectResult) => {
        clearTimeout(watchdog);
        resolve(result);
      };
      socket.on('error', error => settleResult(classifyError(error)));
      socket.connect({host, port, connectTimeout: timeoutMs}, () =>
        settleResult({status: 'open', connection: wrapSocket(socket)}),
      );
    }),
};
