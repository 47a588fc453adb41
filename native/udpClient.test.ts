import {DeviceEventEmitter, NativeModules} from 'react-native';

const nativeModule = {
  createSocket: jest.fn(),
  bind: jest.fn(),
  setBroadcast: jest.fn(),
  send: jest.fn(),
  close: jest.fn(),
};
// The library reads its native module on import.
NativeModules.UdpSockets = nativeModule;
const {udpClient} = require('./udpClient');

const datagram = {
  ip: '192.168.1.64',
  port: 32108,
  data: Uint8Array.of(1, 2, 3),
};

const setCallbackArguments = (method, ...callbackArguments) =>
  method.mockImplementation((...args) => args.at(-1)(...callbackArguments));

beforeEach(() => {
  jest.resetAllMocks();
  // The library logs each bind in development builds.
  jest.spyOn(console, 'log').mockImplementation(() => {});
  setCallbackArguments(nativeModule.bind, null, {address: '0.0.0.0', port: 0});
});

test('openSocket enables broadcast', async () => {
  await udpClient.openSocket(() => {});

  expect(nativeModule.setBroadcast.mock.lastCall[1]).toBe(true);
});

test('openSocket closes the socket and rejects when the bind fails', async () => {
  setCallbackArguments(nativeModule.bind, 'Too many open files');

  await expect(udpClient.openSocket(() => {})).rejects.toThrow(
    'Too many open files',
  );
  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

test('send passes the whole datagram to the native module', async () => {
  setCallbackArguments(nativeModule.send);
  await (await udpClient.openSocket(() => {})).send(datagram);

  expect(nativeModule.send.mock.lastCall.slice(1, 4)).toEqual([
    'AQID',
    32108,
    '192.168.1.64',
  ]);
});

test('send rejects with the native error', async () => {
  setCallbackArguments(nativeModule.send, 'No route to host');
  const socket = await udpClient.openSocket(() => {});

  await expect(socket.send(datagram)).rejects.toThrow('No route to host');
});

test('a received datagram has its sender and its bytes', async () => {
  const received = [];
  await udpClient.openSocket(({ip, port, data}) =>
    received.push([ip, port, [...data]]),
  );
  const [socketId] = nativeModule.createSocket.mock.lastCall;
  DeviceEventEmitter.emit(`udp-${socketId}-data`, {
    address: '192.168.1.64',
    port: 40000,
    data: 'AQID',
  });

  expect(received).toEqual([['192.168.1.64', 40000, [1, 2, 3]]]);
});

test('close does not throw when the native module reports an error', async () => {
  setCallbackArguments(nativeModule.close, 'no client found');
  const socket = await udpClient.openSocket(() => {});

  expect(() => socket.close()).not.toThrow();
});
