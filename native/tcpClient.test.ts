import {DeviceEventEmitter, NativeModules} from 'react-native';

const nativeModule = {
  connect: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: () => {},
  removeListeners: () => {},
};
// The library reads its native module on import.
NativeModules.TcpSockets = nativeModule;
const {tcpClient} = require('./tcpClient');

const emitEvent = (name, fields = {}) =>
  DeviceEventEmitter.emit(name, {
    id: nativeModule.connect.mock.lastCall[0],
    ...fields,
  });

const startConnect = () => tcpClient.connect('192.168.1.64', 554, 400);

const openConnection = async () => {
  const result = startConnect();
  emitEvent('connect', {connection: {}});
  return (await result).connection;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('connect passes the timeout to the native module and selects no interface', () => {
  startConnect();

  expect(nativeModule.connect.mock.lastCall.slice(1)).toEqual([
    '192.168.1.64',
    554,
    {host: '192.168.1.64', port: 554, connectTimeout: 400},
  ]);
});

test.each([
  [
    'refused',
    'failed to connect after 400ms: isConnected failed: ECONNREFUSED',
  ],
  ['refused', 'Connection refused'],
  ['timeout', 'failed to connect to /192.168.1.64 (port 554) after 400ms'],
  ['timeout', 'Attempt to connect to host timed out'],
  ['unreachable', 'failed to connect after 400ms: connect failed: EPERM'],
  ['unreachable', 'No route to host'],
  ['open', 'Socket disconnected before connect could be reported'],
])(
  'connect resolves to %s for the native error "%s"',
  async (status, error) => {
    const result = startConnect();
    emitEvent('error', {error});

    expect((await result).status).toBe(status);
  },
);

test('connect times out and destroys the socket when the native module never reports', async () => {
  const result = startConnect();
  jest.advanceTimersByTime(2000);

  expect(await result).toEqual({status: 'timeout'});
  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
});

test('write passes the bytes to the native module', async () => {
  (await openConnection()).write(Uint8Array.of(1, 2, 3));

  expect(nativeModule.write.mock.lastCall[1]).toBe('AQID');
});

test('onData receives the bytes of a data event', async () => {
  const chunks = [];
  (await openConnection()).onData(data => chunks.push([...data]));
  emitEvent('data', {data: 'AQID'});

  expect(chunks).toEqual([[1, 2, 3]]);
});

test('write does nothing after the peer has closed the connection', async () => {
  const connection = await openConnection();
  emitEvent('end');
  connection.write(Uint8Array.of(1));

  expect(nativeModule.write).not.toHaveBeenCalled();
});

test('onClose fires once for an error that a close event follows', async () => {
  const listener = jest.fn();
  (await openConnection()).onClose(listener);
  emitEvent('error', {error: 'Connection reset'});
  emitEvent('close');
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('close destroys the native socket', async () => {
  (await openConnection()).close();

  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
});
