import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const Promotion = (_params: ScreenParams['Promotion']) => (
  <Screen title="Promotion" />
);
