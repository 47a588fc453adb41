import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScreenContext} from './screenState';
import {spacing} from './theme';

/** How far the Camera button rises above the tab bar. */
export const TAB_BUTTON_OVERHANG = 28;

/** The padding that keeps content clear of the raised button or the home indicator. */
export const useBottomPadding = (): number => {
  const {rootTab} = useContext(ScreenContext);
  const insets = useSafeAreaInsets();
  return rootTab === null
    ? insets.bottom + spacing.screen
    : TAB_BUTTON_OVERHANG + spacing.betweenCards;
};
