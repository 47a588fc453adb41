import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const History = (_params: ScreenParams['History']) => (
  <Screen title="History" />
);
