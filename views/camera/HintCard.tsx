import type {PropsWithChildren} from 'react';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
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

/** Scrolls when large text leaves it too little room. */
export const HintCard = ({
  hint: {title, text, isWarning},
  isBusy,
  isDimmed,
  children,
}: PropsWithChildren<HintCardProps>) => {
  const theme = useTheme();
  const textColor = isDimmed ? 'textSecondary' : 'text';
  useAnnouncement(`${title} ${text}`);
  return (
    <ScrollView style={styles.card} contentContainerStyle={styles.content}>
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
