import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const Photo = (_params: ScreenParams['Photo']) => (
  <Screen title="Photo" />
);
