import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Icon} from '../icons/Icon';
import {messages} from './messages';

export const ProBenefits = ({isCompact}: {isCompact?: boolean}) => {
  const theme = useTheme();
  return (
    <View role="list" style={isCompact ? styles.compactList : styles.list}>
      {messages.proBenefits.map(benefit => (
        <View key={benefit} role="listitem" style={styles.row}>
          <Icon name="check" color={theme.accent} size={20} />
          <AppText style={styles.text}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: 12},
  compactList: {gap: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  text: {flexShrink: 1},
});
