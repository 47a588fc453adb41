import {ScrollView, StyleSheet} from 'react-native';
import {ChipGroup} from '../../components/controls/ChipGroup';
import {scanTools, type ScanTool} from '../../domain/scans/scanResult';
import {spacing} from '../../helpers/theme';
import {messages} from './messages';

export type HistoryFilter = ScanTool | 'all';

const filters: HistoryFilter[] = ['all', ...scanTools];

export const ToolFilter = ({
  filter,
  onChange,
}: {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.content}>
    <ChipGroup
      label={messages.filterLabel}
      values={filters}
      valueLabels={messages.filters}
      selectedValue={filter}
      onSelect={onChange}
    />
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0},
  content: {
    paddingHorizontal: spacing.screen,
    paddingTop: 10,
    paddingBottom: 2,
  },
});
