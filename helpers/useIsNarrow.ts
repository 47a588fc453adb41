import {useWindowDimensions} from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 340;

/** True when the screen width, at the user's text size, leaves a row no room for a second column. */
export const useIsNarrow = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
};
