import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/controls/Touchable';
import {fixedColors, MIN_TOUCH_SIZE, useTheme} from '../../helpers/theme';
import {cameraModes, type CameraMode} from './cameraMode';
import {messages} from './messages';
import {overlayColor} from './overlayColor';

interface ModeSwitchProps {
  mode: CameraMode;
  onSelect(mode: CameraMode): void;
  /** Narrow enough for the top bar. */
  isCompact: boolean;
}

export const ModeSwitch = ({mode, onSelect, isCompact}: ModeSwitchProps) => {
  const theme = useTheme();
  // A white fill would light the room in IR mode.
  const colors =
    mode === 'ir'
      ? {fill: theme.border, selected: theme.text, other: theme.textSecondary}
      : {fill: theme.text, selected: fixedColors.bar, other: theme.text};
  return (
    <View role="radiogroup" aria-label={messages.modeSwitch} style={styles.bar}>
      {cameraModes.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === mode}
          onPress={() => option !== mode && onSelect(option)}
          style={[styles.option, isCompact ? styles.compact : styles.wide]}>
          <View
            style={[
              styles.fill,
              option === mode && {backgroundColor: colors.fill},
            ]}>
            <AppText
              isBold
              maxFontSizeMultiplier={isCompact ? 1.15 : 1.5}
              style={{color: option === mode ? colors.selected : colors.other}}>
              {messages.modes[option]}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: overlayColor,
  },
  option: {height: MIN_TOUCH_SIZE, padding: 4},
  compact: {minWidth: MIN_TOUCH_SIZE},
  wide: {minWidth: 76},
  fill: {
    flex: 1,
    paddingHorizontal: 9,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
