import {useWindowDimensions} from 'react-native';

// A short screen drops the plans' descriptions, then the headline, to keep all plans in view.
const MIN_REGULAR_HEIGHT = 780;
const MIN_HEADLINE_HEIGHT = 660;
/** Above this text size, fixed actions would cover most of the screen. */
const MAX_FIXED_FOOTER_FONT_SCALE = 1.3;

export const usePaywallLayout = () => {
  const {height, fontScale} = useWindowDimensions();
  return {
    isCompact: height < MIN_REGULAR_HEIGHT,
    hasHeadline: height >= MIN_HEADLINE_HEIGHT,
    hasFixedFooter: fontScale <= MAX_FIXED_FOOTER_FONT_SCALE,
  };
};
