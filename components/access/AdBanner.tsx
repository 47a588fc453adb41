import {useServices} from '../../helpers/services';
import {createStylesHook, MIN_TOUCH_SIZE, radii} from '../../helpers/theme';
import {useAccessState} from '../../helpers/useAccessState';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {Touchable} from '../controls/Touchable';
import {messages} from './messages';

/** The banner must not crowd out the screen's own content at large text sizes. */
const MAX_FONT_SCALE = 1.3;

export const AdBanner = () => {
  const {ads, navigator} = useServices();
  const styles = useStyles();
  const accessState = useAccessState();
  const hasAds = accessState === 'free' || accessState === 'pass';
  if (!hasAds || !ads.bannerVisible()) {
    return null;
  }
  return (
    <Touchable
      aria-label={`${messages.ad}: ${messages.banner}. ${messages.goPro}`}
      onPress={() => navigator.push('Paywall', {})}
      style={styles.banner}>
      <Badge label={messages.ad} color="warning" />
      <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {messages.banner}
      </AppText>
      <AppText color="accent" isBold maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {messages.goPro}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(theme => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE + 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  text: {flex: 1},
}));
