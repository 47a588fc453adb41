import {View} from 'react-native';
import {createStylesHook} from '../../helpers/theme';
import {messages} from './messages';

export const PageIndicator = ({pageIndex}: {pageIndex: number}) => {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={messages.describePosition(pageIndex + 1)}
      style={styles.row}>
      {messages.pages.map((page, index) => (
        <View
          key={page.title}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
};

const useStyles = createStylesHook(theme => ({
  row: {flexDirection: 'row', justifyContent: 'center', gap: 6},
  dot: {width: 7, height: 7, borderRadius: 4, backgroundColor: theme.border},
  currentDot: {width: 22, backgroundColor: theme.accent},
}));
