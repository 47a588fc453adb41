import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {fixedColors, radii} from '../../helpers/theme';
import {overlayColor} from './overlayColor';

type ActionIconProps = Pick<
  ComponentProps<typeof IconButton>,
  'label' | 'onPress' | 'icon' | 'isDisabled'
> & {isActive?: boolean};

/** A square button of an `ActionRow`. */
export const ActionIcon = ({isActive, ...props}: ActionIconProps) => (
  <IconButton
    {...props}
    color={isActive ? fixedColors.bar : fixedColors.onFill}
    style={[styles.button, isActive && styles.active]}
  />
);

const styles = StyleSheet.create({
  button: {
    minWidth: 52,
    minHeight: 52,
    borderRadius: radii.button,
    backgroundColor: overlayColor,
  },
  active: {backgroundColor: fixedColors.onFill},
});
