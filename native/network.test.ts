import {AppState, NativeModules} from 'react-native';

const getCurrentState = jest.fn();
const getWIFIIPV4Address = jest.fn();
const getGatewayIPAddress = jest.fn();
const checkLocalNetworkAccess = jest.fn();
const wifiBinding = {bindProcessToWifi: jest.fn(), unbindProcess: jest.fn()};
// The libraries read their native modules on import.
Object.assign(NativeModules, {
  RNCNetInfo: {
    getCurrentState,
    configure: () => {},
    addListener: () => {},
    removeListeners: () => {},
  },
  RNNetworkInfo: {getWIFIIPV4Address, getGatewayIPAddress},
  RNZeroconf: {checkLocalNetworkAccess},
  NativeWifiBinding: wifiBinding,
});
const {network} = require('./network');

const setWifiDetails = details =>
  getCurrentState.mockResolvedValue({type: 'wifi', isConnected: true, details});

beforeEach(() => {
  jest.resetAllMocks();
  AppState.currentState = 'active';
  setWifiDetails({
    ipAddress: '192.168.1.42',
    subnet: '255.255.255.0',
    ssid: 'Casa',
  });
  getWIFIIPV4Address.mockResolvedValue('192.168.1.42');
  getGatewayIPAddress.mockResolvedValue('192.168.1.1');
});

test('getWifiConnection returns the address, mask, gateway and name', async () => {
  expect(await network.getWifiConnection()).toEqual({
    address: '192.168.1.42',
    netmask: '255.255.255.0',
    gateway: '192.168.1.1',
    ssid: 'Casa',
  });
});

test.each([
  ['iOS', {ipAddress: '0.0.0.0', subnet: '0.0.0.0'}],
  ['Android', {}],
])(
  'getWifiConnection returns null without Wi-Fi on %s',
  async (_platform, details) => {
    setWifiDetails(details);

    expect(await network.getWifiConnection()).toBeNull();
  },
);

test('getWifiConnection returns a null name without the location permission', async () => {
  setWifiDetails({ipAddress: '192.168.1.42', subnet: '255.255.255.0'});

  expect((await network.getWifiConnection()).ssid).toBeNull();
});

test('getWifiConnection returns a null gateway for 0.0.0.0', async () => {
  getGatewayIPAddress.mockResolvedValue('0.0.0.0');

  expect((await network.getWifiConnection()).gateway).toBeNull();
});

test('getWifiConnection reads an address in Arabic digits', async () => {
  getWIFIIPV4Address.mockResolvedValue('١٩٢.١٦٨.١.٤٢');

  expect((await network.getWifiConnection()).address).toBe('192.168.1.42');
});

test('getWifiConnection returns null when a native call fails', async () => {
  getGatewayIPAddress.mockRejectedValue(new Error('No interface'));

  expect(await network.getWifiConnection()).toBeNull();
});

test('isOnline is true for a connected network and sends no request', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch');

  expect(await network.isOnline()).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([
  ['granted', true],
  ['unknown', true],
  ['denied', false],
])('requestLocalNetworkAccess maps %s to %s', async (status, expected) => {
  checkLocalNetworkAccess.mockResolvedValue(status);

  expect(await network.requestLocalNetworkAccess()).toBe(expected);
});

test('requestLocalNetworkAccess waits while the prompt is open', async () => {
  AppState.currentState = 'inactive';
  checkLocalNetworkAccess
    .mockResolvedValueOnce('denied')
    .mockResolvedValue('granted');

  expect(await network.requestLocalNetworkAccess()).toBe(true);
});

test('bindToWifi binds the process until its result is called', async () => {
  const unbind = await network.bindToWifi();
  expect(wifiBinding.bindProcessToWifi).toHaveBeenCalledTimes(1);
  expect(wifiBinding.unbindProcess).not.toHaveBeenCalled();

  unbind();
  expect(wifiBinding.unbindProcess).toHaveBeenCalledTimes(1);
});
