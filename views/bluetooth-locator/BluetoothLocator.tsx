import {useStoredDevice} from '../../components/bluetooth/useStoredDevice';
import {ScanUnavailable} from '../../components/results/ScanUnavailable';
import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';
import {DeviceLocator} from './DeviceLocator';
import {messages} from './messages';

export const BluetoothLocator = ({
  scanId,
  deviceId,
}: ScreenParams['BluetoothLocator']) => {
  const {scan, device, isLoading} = useStoredDevice(scanId, deviceId);
  return scan === null || device === undefined ? (
    <Screen title={messages.title}>
      <ScanUnavailable isLoading={isLoading} />
    </Screen>
  ) : (
    <DeviceLocator scan={scan} device={device} />
  );
};
