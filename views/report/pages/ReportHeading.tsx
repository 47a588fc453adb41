import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {spacing} from '../../../helpers/theme';

interface ReportHeadingProps {
  variant: 'display' | 'title';
  text: string;
  lines?: string[];
}

export const ReportHeading = ({
  variant,
  text,
  lines = [],
}: ReportHeadingProps) => (
  <View style={[styles.heading, variant === 'title' && styles.section]}>
    <AppText variant={variant}>{text}</AppText>
    {lines.map(line => (
      <AppText key={line} color="textSecondary">
        {line}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 4, paddingBottom: spacing.betweenCards, gap: 2},
  section: {paddingTop: 20},
});
