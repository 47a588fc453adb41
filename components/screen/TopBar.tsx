import {useContext, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {isolateDirection} from '../../helpers/format';
import {ScreenContext} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {ColorSchemeContext, fixedColors, spacing} from '../../helpers/theme';
import {AppText} from '../AppText';
import {IconButton} from '../controls/IconButton';
import {messages} from '../messages';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** The icon that leaves a pushed screen. */
  backIcon?: 'back' | 'close';
  /** Replaces the default, which pops the screen. */
  onBack?: () => void;
  /** Icon buttons, before the gear on a tab's root screen. */
  actions?: ReactNode;
}

const MAX_FONT_SCALE = 1.3;

export const TopBar = ({
  title,
  subtitle,
  backIcon = 'back',
  onBack,
  actions,
}: TopBarProps) => {
  const {navigator} = useServices();
  const {rootTab} = useContext(ScreenContext);
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.background, {paddingTop: insets.top}]}>
        <View style={styles.row}>
          {rootTab === null && (
            <IconButton
              icon={backIcon}
              label={messages[backIcon]}
              onPress={onBack ?? navigator.pop}
            />
          )}
          <View style={[styles.titles, rootTab !== null && styles.rootTitles]}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText
                variant="detail"
                color="textSecondary"
                numberOfLines={1}
                isTabular
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {isolateDirection(subtitle)}
              </AppText>
            )}
          </View>
          {actions}
          {rootTab !== null && (
            <IconButton
              icon="settings"
              label={messages.settings}
              onPress={() => navigator.push('Settings', {})}
            />
          )}
        </View>
      </View>
    </ColorSchemeContext>
  );
};

const ROW_PADDING = 6;

const styles = StyleSheet.create({
  background: {backgroundColor: fixedColors.bar},
  row: {
    minHeight: 58,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: {flex: 1, paddingHorizontal: 4},
  rootTitles: {paddingLeft: spacing.screen - ROW_PADDING},
});
