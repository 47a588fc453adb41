import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/controls/Touchable';
import {Icon} from '../../components/icons/Icon';
import {MIN_TOUCH_SIZE, useTheme} from '../../helpers/theme';
import {messages} from './messages';

export const RemoteCheckLink = ({onPress}: {onPress(): void}) => {
  const theme = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name="remote" color={theme.accent} size={18} />
      <AppText variant="detail" color="accent" isBold style={styles.text}>
        {messages.remoteCheck.open}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The touch area extends into the card's padding.
  link: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -6,
    marginBottom: -10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  text: {flexShrink: 1},
});
