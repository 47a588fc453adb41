import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, useTheme} from '../../helpers/theme';
import {Icon} from '../icons/Icon';
import type {IconName} from '../icons/iconPaths';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by the screen reader. */
  label: string;
  onPress(): void;
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  style,
}: IconButtonProps) => {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, style, isDisabled && styles.disabled]}>
      <Icon name={icon} color={color ?? theme.text} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.4},
});
