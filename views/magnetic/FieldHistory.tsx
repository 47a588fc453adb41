import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Sparkline} from '../../components/charts/Sparkline';
import {Card} from '../../components/lists/Card';
import {HISTORY_DURATION_MS} from '../../domain/magnetic/FieldAnalyzer';
import type {MagneticMonitor} from '../../domain/magnetic/MagneticMonitor';
import {messages} from './messages';
import {useReading} from './useReading';

const CHART_HEIGHT = 80;
const MIN_RANGE_IN_THRESHOLDS = 1.4;

const createRange = (centre: number, radius: number) => ({
  min: centre - radius,
  max: centre + radius,
});

export const FieldHistory = ({monitor}: {monitor: MagneticMonitor}) => {
  const samples = useReading(monitor, reading => reading.samples);
  const baselineUt = useReading(monitor, reading => reading.baselineUt);
  const {spikeThresholdUt} = monitor.settings;
  const endTimeMs = samples.at(-1)?.timeMs ?? 0;
  const centreUt = baselineUt ?? samples[0]?.magnitudeUt ?? 0;
  const points = samples.map(({timeMs, magnitudeUt}) => ({
    x: 1 - (endTimeMs - timeMs) / HISTORY_DURATION_MS,
    value: magnitudeUt,
  }));

  return (
    <Card style={styles.card}>
      <View accessible style={styles.captions}>
        <AppText variant="detail" color="textSecondary">
          {messages.history}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {messages.describeThreshold(spikeThresholdUt)}
        </AppText>
      </View>
      <Sparkline
        height={CHART_HEIGHT}
        points={points}
        minRange={createRange(
          centreUt,
          spikeThresholdUt * MIN_RANGE_IN_THRESHOLDS,
        )}
        band={
          baselineUt === null ? null : createRange(baselineUt, spikeThresholdUt)
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: 12, gap: 6},
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
