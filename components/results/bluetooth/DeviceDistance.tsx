import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {BleDevice} from '../../../domain/bluetooth/bleDevice';
import {AppText} from '../../AppText';
import {SignalBars} from '../../charts/SignalBars';
import {messages} from './messages';

const MIN_WIDTH_FOR_BARS = 350;

export const DeviceDistance = ({device}: {device: BleDevice}) => {
  const {width} = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={styles.distance}>
        <AppText variant="label" isTabular>
          {messages.formatDistance(device.distanceM)}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {messages.approximate}
        </AppText>
      </View>
      {width >= MIN_WIDTH_FOR_BARS && <SignalBars rssi={device.rssi} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  distance: {alignItems: 'flex-end', gap: 1},
});
