import {useWindowDimensions} from 'react-native';
import {Radar} from '../../components/charts/Radar';
import {Icon} from '../../components/icons/Icon';
import {useTheme} from '../../helpers/theme';

/** The height of the bars, the text and the button that share the screen with the picture. */
const RESERVED_HEIGHT = 420;
const MIN_SIZE = 104;
const MAX_SIZE = 280;

export const PromotionPicture = ({isSweeping}: {isSweeping: boolean}) => {
  const theme = useTheme();
  const {height} = useWindowDimensions();
  const size = Math.max(MIN_SIZE, Math.min(MAX_SIZE, height - RESERVED_HEIGHT));
  return (
    <Radar size={size} isSweeping={isSweeping}>
      <Icon name="sparkle" color={theme.accent} size={size * 0.15} />
    </Radar>
  );
};
