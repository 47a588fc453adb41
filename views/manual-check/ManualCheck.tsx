import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const ManualCheck = (_params: ScreenParams['ManualCheck']) => (
  <Screen title="ManualCheck" />
);
