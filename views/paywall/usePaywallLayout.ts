import {useWindowDimensions} from 'react-native';

// A short screen drops the plans' descriptions, then the headline, to keep all plans in view.
const MIN_REGULAR_HEIGHT = 780;
const MIN_HEADLINE_HEIGHT = 660;

export const usePaywallLayout = () => {
  const {height} = useWindowDimensions();
  return {
    isCompact: height < MIN_REGULAR_HEIGHT,
    hasHeadline: height >= MIN_HEADLINE_HEIGHT,
  };
};
