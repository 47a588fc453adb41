import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Gauge} from '../../components/charts/Gauge';
import {Icon} from '../../components/icons/Icon';
import type {IconName} from '../../components/icons/iconPaths';
import {messages as bluetoothMessages} from '../../components/results/bluetooth/messages';
import {estimateDistanceM} from '../../domain/bluetooth/signal';
import type {Signal} from '../../domain/bluetooth/SignalTracker';
import {useTheme, type ThemeColor} from '../../helpers/theme';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {messages} from './messages';

type MeterState = keyof typeof messages.states;

const MIN_RSSI = -100;
const MAX_RSSI = -35;
const VERY_CLOSE_RSSI = -45;

const appearances: Record<MeterState, {icon: IconName; color: ThemeColor}> = {
  rising: {icon: 'trendUp', color: 'warning'},
  falling: {icon: 'trendDown', color: 'accent'},
  steady: {icon: 'subtract', color: 'text'},
  veryClose: {icon: 'locate', color: 'warning'},
  searching: {icon: 'search', color: 'textSecondary'},
  lost: {icon: 'bluetoothOff', color: 'textSecondary'},
  notFound: {icon: 'bluetoothOff', color: 'textSecondary'},
};

const getMeterState = (signal: Signal): MeterState => {
  if (signal.status !== 'receiving') {
    return signal.status;
  }
  return signal.rssi >= VERY_CLOSE_RSSI && signal.rssiTrend === 'steady'
    ? 'veryClose'
    : signal.rssiTrend;
};

export const SignalMeter = ({
  signal,
  txPower,
}: {
  signal: Signal;
  txPower: number | null;
}) => {
  const theme = useTheme();
  const {height} = useWindowDimensions();
  const state = getMeterState(signal);
  const {title, text} = messages.states[state];
  const {icon, color} = appearances[state];
  const rssi = signal.status === 'receiving' ? signal.rssi : null;
  useAnnouncement(title);

  return (
    <View style={styles.meter}>
      <Gauge
        size={Math.min(300, height * 0.35)}
        fraction={((rssi ?? MIN_RSSI) - MIN_RSSI) / (MAX_RSSI - MIN_RSSI)}
        color={color === 'warning' ? 'warning' : 'accent'}
        value={
          rssi === null ? null : estimateDistanceM(rssi, txPower).toFixed(1)
        }
        unit={messages.distanceUnit}
      />
      <View accessible style={styles.status}>
        <View style={styles.headline}>
          <Icon name={icon} color={theme[color]} size={28} />
          <AppText
            variant="display"
            maxFontSizeMultiplier={1.4}
            color={color}
            style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText color="textSecondary" isCentered>
          {text}
        </AppText>
        {rssi !== null && (
          <AppText variant="detail" color="textSecondary" isCentered isTabular>
            {bluetoothMessages.formatRssi(rssi)}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {flexGrow: 1, justifyContent: 'center', gap: 16},
  // Fits the longest message, so that the gauge stays in position.
  status: {minHeight: 84, gap: 4},
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  title: {flexShrink: 1},
});
