import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const Bluetooth = (_params: ScreenParams['Bluetooth']) => (
  <Screen title="Bluetooth" />
);
