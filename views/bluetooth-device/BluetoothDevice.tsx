import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const BluetoothDevice = (_params: ScreenParams['BluetoothDevice']) => (
  <Screen title="BluetoothDevice" />
);
