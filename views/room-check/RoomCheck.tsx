import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const RoomCheck = (_params: ScreenParams['RoomCheck']) => (
  <Screen title="RoomCheck" />
);
