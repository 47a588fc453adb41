import {Screen} from '../../components/screen/Screen';
import type {ScreenParams} from '../../services/Navigator';

export const CountryPicker = (_params: ScreenParams['CountryPicker']) => (
  <Screen title="CountryPicker" />
);
