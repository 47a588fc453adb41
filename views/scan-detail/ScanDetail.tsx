import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const ScanDetail = (_params: ScreenParams['ScanDetail']) => (
  <Screen title="ScanDetail" />
);
