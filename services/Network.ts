import type {Unsubscribe} from './Unsubscribe';

export interface WifiConnection {
  address: string;
  netmask: string;
  gateway: string | null;
  /** Null without the location permission. */
  ssid: string | null;
}

export interface Network {
  /** Null when the phone has not joined a Wi-Fi network. Never rejects. */
  getWifiConnection(): Promise<WifiConnection | null>;
  /** Whether any network is connected. Sends no request. */
  isOnline(): Promise<boolean>;
  onChange(listener: () => void): Unsubscribe;
  /** Shows iOS's Local Network prompt on first use; false when denied. */
  requestLocalNetworkAccess(): Promise<boolean>;
  /** Routes new sockets over Wi-Fi until the returned function is called. */
  bindToWifi(): Promise<Unsubscribe>;
}
