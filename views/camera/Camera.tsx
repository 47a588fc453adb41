import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const Camera = (_params: ScreenParams['Camera']) => (
  <Screen title="Camera" />
);
