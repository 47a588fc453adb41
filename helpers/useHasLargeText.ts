import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {PrintContext} from './printContext';

/** In points at the default text size. */
const MIN_WIDTH_FOR_COLUMNS = 290;

/** True when the user's text size leaves no room for columns. A report page has its own width. */
export const useHasLargeText = (): boolean => {
  const isPrinted = useContext(PrintContext);
  const {width, fontScale} = useWindowDimensions();
  return !isPrinted && width / fontScale < MIN_WIDTH_FOR_COLUMNS;
};
