import {createEventEmitter} from '../../native/eventEmitter';
import type {Network, WifiConnection} from '../../services/Network';
import type {Permissions} from '../../services/Permissions';

export const sampleWifiConnection: WifiConnection = {
  address: '192.168.1.42',
  netmask: '255.255.255.0',
  gateway: '192.168.1.1',
  ssid: 'Casa Alfama Guest',
};

export class FakeNetwork implements Network {
  private changes = createEventEmitter();
  private wifiConnection: WifiConnection | null = sampleWifiConnection;
  hasLocalNetworkAccess = true;
  isBoundToWifi = false;

  constructor(private permissions: Permissions) {}

  // As on a phone, the name needs the location permission.
  getWifiConnection = async () => {
    const canReadSsid = await this.permissions.isGranted('location');
    return (
      this.wifiConnection && {
        ...this.wifiConnection,
        ssid: canReadSsid ? this.wifiConnection.ssid : null,
      }
    );
  };

  isOnline = async () => this.wifiConnection !== null;
  onChange = this.changes.subscribe;
  requestLocalNetworkAccess = async () => this.hasLocalNetworkAccess;

  bindToWifi = async () => {
    this.isBoundToWifi = true;
    return () => {
      this.isBoundToWifi = false;
    };
  };

  /** Null is airplane mode. */
  setWifiConnection(connection: WifiConnection | null) {
    this.wifiConnection = connection;
    this.changes.emit();
  }
}
