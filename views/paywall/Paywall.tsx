import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const Paywall = (_params: ScreenParams['Paywall']) => (
  <Screen title="Paywall" />
);
