import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const Report = (_params: ScreenParams['Report']) => (
  <Screen title="Report" />
);
