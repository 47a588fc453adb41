import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {createStylesHook, getTint} from '../../helpers/theme';

export const StepNumber = ({value}: {value: number}) => {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <AppText color="accent" isBold allowFontScaling={false}>
        {value}
      </AppText>
    </View>
  );
};

const useStyles = createStylesHook(theme => ({
  circle: {
    alignSelf: 'flex-start',
    width: 28,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: getTint(theme.accent),
  },
}));
