import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const Advice = (_params: ScreenParams['Advice']) => (
  <Screen title="Advice" />
);
