import {StyleSheet, View} from 'react-native';
import {Badge, type BadgeProps} from './Badge';

export const BadgeRow = ({badges}: {badges: BadgeProps[]}) =>
  badges.length > 0 && (
    <View style={styles.row}>
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 5, marginTop: 5},
});
