import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export const TextButton = ({label, onPress, isDisabled}: TextButtonProps) => (
  <Touchable
    onPress={() => onPress()}
    disabled={isDisabled}
    style={styles.button}>
    <AppText color={isDisabled ? 'textSecondary' : 'accent'} isBold isCentered>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    justifyContent: 'center',
  },
});
