import {StyleSheet, View} from 'react-native';
import {fixedColors} from '../../../helpers/theme';
import {AppText} from '../../AppText';

export const MARKER_NUMBER_SIZE = 22;

export const MarkerNumber = ({index}: {index: number}) => (
  <View style={styles.circle}>
    <AppText variant="caption" maxFontSizeMultiplier={1} style={styles.text}>
      {index}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: MARKER_NUMBER_SIZE,
    height: MARKER_NUMBER_SIZE,
    borderRadius: MARKER_NUMBER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.annotationLabel,
  },
  text: {color: fixedColors.onFill, fontWeight: '700'},
});
