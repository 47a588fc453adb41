import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const Magnetic = (_params: ScreenParams['Magnetic']) => (
  <Screen title="Magnetic" />
);
