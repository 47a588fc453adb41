import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const Settings = (_params: ScreenParams['Settings']) => (
  <Screen title="Settings" />
);
