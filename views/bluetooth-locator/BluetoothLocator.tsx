import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const BluetoothLocator = (_params: ScreenParams['BluetoothLocator']) => (
  <Screen title="BluetoothLocator" />
);
