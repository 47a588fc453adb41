import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {overlayColor} from './overlayColor';

type ActionButtonProps = Pick<
  ComponentProps<typeof Button>,
  'label' | 'onPress' | 'icon' | 'isDisabled'
> & {isPrimary?: boolean};

/** A button of an `ActionRow`. */
export const ActionButton = ({isPrimary, ...props}: ActionButtonProps) => (
  <Button
    {...props}
    variant={isPrimary ? 'primary' : 'overlay'}
    style={[styles.button, !isPrimary && styles.overlay]}
  />
);

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 12},
  overlay: {backgroundColor: overlayColor},
});
