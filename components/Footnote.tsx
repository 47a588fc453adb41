import {StyleSheet} from 'react-native';
import {AppText} from './AppText';

/** An explanation under a group. */
export const Footnote = ({text}: {text: string}) => (
  <AppText variant="detail" color="textSecondary" style={styles.footnote}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({footnote: {paddingHorizontal: 4}});
