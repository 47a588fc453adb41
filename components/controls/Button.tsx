import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {fixedColors, radii, useTheme} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Icon} from '../icons/Icon';
import type {IconName} from '../icons/iconPaths';
import {Touchable} from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  /** `overlay` is for use over a picture. */
  variant?: 'primary' | 'secondary' | 'danger' | 'overlay';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** 44 pt instead of 52 pt high, for use inside a card. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  isCompact,
  style,
}: ButtonProps) => {
  const theme = useTheme();
  const colors = {
    primary: {fill: theme.accent, content: theme.onAccent},
    secondary: {fill: theme.surfaceRaised, content: theme.text},
    danger: {fill: fixedColors.dangerFill, content: fixedColors.onFill},
    overlay: {fill: fixedColors.scrim, content: fixedColors.onFill},
    disabled: {fill: theme.surfaceRaised, content: theme.textSecondary},
  }[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor: colors.fill},
        style,
      ]}>
      {isBusy && <ActivityIndicator color={colors.content} />}
      {icon && !isBusy && <Icon name={icon} color={colors.content} size={20} />}
      <AppText
        variant="label"
        isBold
        isCentered
        style={[styles.label, {color: colors.content}]}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: {minHeight: 44, paddingHorizontal: 16},
  label: {flexShrink: 1},
});
