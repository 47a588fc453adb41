import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const Legal = (_params: ScreenParams['Legal']) => (
  <Screen title="Legal" />
);
