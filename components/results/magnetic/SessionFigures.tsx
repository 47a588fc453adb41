import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../AppText';
import {Card} from '../../lists/Card';
import {formatUt, messages} from './messages';

interface SessionFiguresProps {
  /** Null while it is not known. */
  baselineUt: number | null;
  peakUt: number | null;
  spikeCount: number;
}

const MIN_FIGURE_WIDTH = 72;

const formatOptionalUt = (valueUt: number | null) =>
  valueUt === null ? messages.noValue : formatUt(valueUt);

export const SessionFigures = memo(
  ({baselineUt, peakUt, spikeCount}: SessionFiguresProps) => {
    const {fontScale} = useWindowDimensions();
    const figures = [
      {label: messages.baseline, value: formatOptionalUt(baselineUt)},
      {label: messages.peak, value: formatOptionalUt(peakUt)},
      {label: messages.spikes, value: String(spikeCount)},
    ];
    return (
      <Card style={styles.card}>
        {figures.map(({label, value}) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[styles.figure, {flexBasis: MIN_FIGURE_WIDTH * fontScale}]}>
            <AppText variant="title" isCentered isTabular>
              {value}
            </AppText>
            <AppText variant="detail" color="textSecondary" isCentered>
              {label}
            </AppText>
          </View>
        ))}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', padding: 11, gap: 8},
  figure: {flexGrow: 1},
});
