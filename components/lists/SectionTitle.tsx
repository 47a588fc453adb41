import {StyleSheet} from 'react-native';
import {AppText} from '../AppText';

export const SectionTitle = ({title}: {title: string}) => (
  <AppText
    role="heading"
    variant="detail"
    color="textSecondary"
    isBold
    style={styles.title}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  title: {paddingHorizontal: 4, paddingTop: 6, paddingBottom: 8},
});
