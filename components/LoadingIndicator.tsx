import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../helpers/theme';
import {messages} from './messages';

export const LoadingIndicator = () => {
  const theme = useTheme();
  return (
    <ActivityIndicator
      aria-label={messages.loading}
      size="large"
      color={theme.accent}
      style={styles.indicator}
    />
  );
};

const styles = StyleSheet.create({indicator: {flexGrow: 1, padding: 32}});
