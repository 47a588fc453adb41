import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Gauge} from '../../components/charts/Gauge';
import {
  describeDeviation,
  formatUt,
} from '../../components/results/magnetic/messages';
import type {MagneticMonitor} from '../../domain/magnetic/MagneticMonitor';
import {isSpike} from '../../domain/magnetic/SpikeDetector';
import {joinWithDots} from '../../helpers/format';
import {messages} from './messages';
import {useReading} from './useReading';

const statusColors = {
  calibrating: 'text',
  measuring: 'textSecondary',
  spiking: 'danger',
  noSignal: 'warning',
} as const;

/** Half full at the threshold, and never quite full, so that a stronger field still shows. */
const getFieldFraction = (deviationUt: number, thresholdUt: number) =>
  Math.abs(deviationUt) / (Math.abs(deviationUt) + thresholdUt);

export const FieldGauge = ({monitor}: {monitor: MagneticMonitor}) => {
  const {height} = useWindowDimensions();
  const {status, samples, baselineUt, calibrationFraction} = useReading(
    monitor,
    reading => reading,
  );
  const magnitudeUt =
    status === 'noSignal' ? undefined : samples.at(-1)?.magnitudeUt;
  const thresholdUt = monitor.settings.spikeThresholdUt;
  const isCalibrated = magnitudeUt !== undefined && baselineUt !== null;
  const fraction = isCalibrated
    ? getFieldFraction(magnitudeUt - baselineUt, thresholdUt)
    : calibrationFraction;

  return (
    <View style={styles.container}>
      <Gauge
        size={Math.min(260, height * 0.29)}
        fraction={status === 'noSignal' ? 0 : fraction}
        color={status === 'spiking' ? 'danger' : 'accent'}
        value={magnitudeUt === undefined ? null : formatUt(magnitudeUt)}
        unit={messages.unit}
      />
      <AppText
        variant="label"
        color={statusColors[status]}
        isBold
        isCentered
        isTabular>
        {joinWithDots([
          messages.statuses[status],
          isCalibrated &&
            isSpike(magnitudeUt, baselineUt, thresholdUt) &&
            describeDeviation(magnitudeUt, baselineUt),
        ])}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', gap: 6},
});
