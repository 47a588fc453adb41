import type {PropsWithChildren} from 'react';
import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/icons/Icon';
import {radii, useTheme} from '../../helpers/theme';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import type {Hint} from './messages';
import {overlayColor} from './overlayColor';

interface HintCardProps {
  hint: Hint;
  isBusy?: boolean;
  /** Grey text, so that the screen does not light a dark room. */
  isDimmed?: boolean;
}

const LARGE_FONT_SCALE = 1.3;
const MAX_LARGE_TEXT_HEIGHT_FRACTION = 0.18;

/** With large text it scrolls, so that the picture stays visible. */
export const HintCard = ({
  hint: {title, text, isWarning},
  isBusy,
  isDimmed,
  children,
}: PropsWithChildren<HintCardProps>) => {
  const theme = useTheme();
  const {height, fontScale} = useWindowDimensions();
  const maxHeight =
    fontScale > LARGE_FONT_SCALE
      ? height * MAX_LARGE_TEXT_HEIGHT_FRACTION
      : undefined;
  const textColor = isDimmed ? 'textSecondary' : 'text';
  useAnnouncement(`${title} ${text}`);
  return (
    <ScrollView
      persistentScrollbar
      style={[styles.card, {maxHeight}]}
      contentContainerStyle={styles.content}>
      <View accessible style={styles.row}>
        {isBusy && <ActivityIndicator color={theme[textColor]} />}
        {isWarning && <Icon name="alert" color={theme.warning} />}
        <View style={styles.text}>
          <AppText isBold color={isWarning ? 'warning' : textColor}>
            {title}
          </AppText>
          <AppText variant="detail" color={textColor}>
            {text}
          </AppText>
        </View>
      </View>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 0,
    flexShrink: 1,
    borderRadius: radii.button,
    backgroundColor: overlayColor,
  },
  content: {paddingHorizontal: 14, paddingVertical: 10},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1, gap: 1},
});
