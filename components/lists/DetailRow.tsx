import {StyleSheet, View} from 'react-native';
import {isolateDirection} from '../../helpers/format';
import {useHasLargeText} from '../../helpers/useHasLargeText';
import {AppText} from '../AppText';

export const DetailRow = ({label, value}: {label: string; value: string}) => {
  const hasColumns = !useHasLargeText();
  return (
    <View accessible style={[styles.row, hasColumns && styles.columns]}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText selectable style={hasColumns && styles.valueColumn}>
        {isolateDirection(value)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: 14, paddingVertical: 12},
  columns: {flexDirection: 'row', gap: 16},
  valueColumn: {flex: 1, textAlign: 'right'},
});
