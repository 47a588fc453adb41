import {StyleSheet, View} from 'react-native';
import {isolateDirection} from '../../helpers/format';
import {AppText} from '../AppText';

export const DetailRow = ({label, value}: {label: string; value: string}) => (
  <View accessible style={styles.row}>
    <AppText color="textSecondary" style={styles.label}>
      {label}
    </AppText>
    <AppText selectable style={styles.value}>
      {isolateDirection(value)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    flexDirection: 'row',
    gap: 16,
  },
  label: {maxWidth: '50%'},
  value: {flex: 1, textAlign: 'right'},
});
