import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProgressArc} from '../../components/charts/ProgressArc';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/lists/Card';
import {SCAN_DURATION_SEC} from '../../domain/bluetooth/scanBluetooth';
import {messages} from './messages';

interface CountdownCardProps {
  remainingSec: number;
  deviceCount: number;
  flagCount: number;
  onStop(): void;
}

const MIN_COUNTS_WIDTH = 90;
const MIN_WIDTH_FOR_LARGE_RING = 350;

export const CountdownCard = ({
  remainingSec,
  deviceCount,
  flagCount,
  onStop,
}: CountdownCardProps) => {
  const {width, fontScale} = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={messages.scanning}
        aria-valuetext={messages.describeCountdown(remainingSec)}>
        <ProgressArc
          size={width < MIN_WIDTH_FOR_LARGE_RING ? 52 : 72}
          strokeWidth={5}
          fraction={remainingSec / SCAN_DURATION_SEC}>
          <AppText variant="title" isTabular maxFontSizeMultiplier={1.2}>
            {remainingSec}
          </AppText>
        </ProgressArc>
      </View>
      <View
        accessible
        style={[styles.counts, {flexBasis: MIN_COUNTS_WIDTH * fontScale}]}>
        <AppText variant="title">
          {messages.describeDeviceCount(deviceCount)}
        </AppText>
        <AppText variant="detail" color="textSecondary" isTabular>
          {messages.describeFlagCount(flagCount)}
        </AppText>
      </View>
      <Button
        label={messages.stop}
        variant="secondary"
        isCompact
        onPress={onStop}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  counts: {flexGrow: 1},
});
