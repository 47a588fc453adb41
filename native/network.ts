import NetInfo, {NetInfoStateType} from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {NetworkInfo} from 'react-native-network-info';
import Zeroconf from 'react-native-zeroconf';
import type {Network, WifiConnection} from '../services/Network';
import NativeWifiBinding from './specs/NativeWifiBinding';

const ACCESS_CHECK_TIMEOUT_SEC = 2;
const UNSPECIFIED_IP = '0.0.0.0';

/** Arabic, Persian, Devanagari, Bengali and Burmese. */
const LOCALE_ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x1040];

// By default the library polls a Google server on iOS. A second `configure`
// call would remove all listeners.
NetInfo.configure({
  reachabilityShouldRun: () => false,
  shouldFetchWiFiSSID: true,
});

const toAsciiDigit = (character: string): string =>
  LOCALE_ZERO_CODE_POINTS.map(zero => character.charCodeAt(0) - zero)
    .find(digit => digit >= 0 && digit <= 9)
    ?.toString() ?? character;

/** On Android, react-native-network-info formats addresses with the locale's digits. */
const normalizeIp = (text: string | null | undefined): string | null => {
  const ip = Array.from(text ?? '', toAsciiDigit).join('');
  return /^(\d{1,3}\.){3}\d{1,3}$/.test(ip) && ip !== UNSPECIFIED_IP
    ? ip
    : null;
};

const readWifiConnection = async (): Promise<WifiConnection | null> => {
  // This always has the type `wifi`; only an address shows that Wi-Fi is joined.
  const state = await NetInfo.fetch('wifi');
  const details = state.type === NetInfoStateType.wifi ? state.details : null;
  const netmask = normalizeIp(details?.subnet);
  if (!netmask || !normalizeIp(details?.ipAddress)) {
    return null;
  }
  // Only now: without Wi-Fi, `getIPV4Address` returns the mobile network's address.
  const [address, gateway = null] = (
    await Promise.all([
      NetworkInfo.getIPV4Address(),
      NetworkInfo.getGatewayIPAddress(),
    ])
  ).map(normalizeIp);
  return address
    ? {address, netmask, gateway, ssid: details?.ssid || null}
    : null;
};

const requestLocalNetworkAccess = async (): Promise<boolean> => {
  const zeroconf = new Zeroconf();
  const checkAccess = () =>
    zeroconf.checkLocalNetworkAccess({
      type: 'http',
      timeout: ACCESS_CHECK_TIMEOUT_SEC,
    });
  try {
    let status = await checkAccess();
    // iOS reports "denied" while its prompt is open, which makes the app inactive.
    while (status === 'denied' && AppState.currentState === 'inactive') {
      status = await checkAccess();
    }
    return status !== 'denied';
  } finally {
    zeroconf.removeDeviceListeners();
  }
};

export const network: Network = {
  getWifiConnection: () => readWifiConnection().catch(() => null),
  // `isInternetReachable` is always false on iOS once polling is off.
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  onChange: listener => NetInfo.addEventListener(() => listener()),
  requestLocalNetworkAccess,
  bindToWifi: async () => {
    await NativeWifiBinding?.bindProcessToWifi();
    return () => NativeWifiBinding?.unbindProcess();
  },
};
