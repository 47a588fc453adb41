import {StyleSheet} from 'react-native';
import {useServices} from '../../helpers/services';
import {MIN_TOUCH_SIZE} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Touchable} from '../controls/Touchable';
import {messages} from './messages';

/** The line under every result, which links to the advice screen. */
export const Disclaimer = ({isCentered = true}: {isCentered?: boolean}) => {
  const {navigator} = useServices();
  return (
    <Touchable
      role="link"
      onPress={() => navigator.push('Advice', {})}
      style={styles.link}>
      <AppText variant="caption" color="textSecondary" isCentered={isCentered}>
        {messages.disclaimer} ·{' '}
        <AppText variant="caption" color="accent" isBold>
          {messages.advice}
        </AppText>
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The touch area extends into the gaps above and below the line.
  link: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -8,
    paddingVertical: 8,
    justifyContent: 'center',
  },
});
