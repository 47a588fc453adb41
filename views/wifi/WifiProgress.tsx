import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {BlockList} from '../../components/lists/BlockList';
import {describeWifiResult} from '../../components/results/wifi/describeWifiResult';
import {DeviceRadar} from '../../components/results/wifi/DeviceRadar';
import type {Scan} from '../../domain/scans/scan';
import type {ScanResult} from '../../domain/scans/scanResult';
import {messages} from './messages';

interface WifiProgressProps {
  scan: Scan;
  result: ScanResult<'wifi'>;
  fraction: number;
  onStop(): void;
}

export const WifiProgress = ({
  scan,
  result,
  fraction,
  onStop,
}: WifiProgressProps) => {
  const {height} = useWindowDimensions();
  const percent = Math.floor(fraction * 100);
  const {blocks} = useMemo(
    () => describeWifiResult(scan, result),
    [scan, result],
  );

  const header = (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={messages.scanning}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.radar}>
        <DeviceRadar
          scan={scan}
          devices={result.devices}
          size={Math.min(260, height * 0.31)}
          hubText={`${percent}%`}
          isSweeping
        />
      </View>
      <View style={styles.statusRow}>
        <View accessible style={styles.status}>
          <AppText variant="label">{messages.scanning}</AppText>
          <AppText variant="detail" color="textSecondary" isTabular>
            {messages.describeProgress(result.devices.length, scan.flagCount)}
          </AppText>
        </View>
        <Button
          label={messages.stop}
          variant="secondary"
          isCompact
          onPress={onStop}
          style={styles.stopButton}
        />
      </View>
    </>
  );

  return <BlockList header={header} blocks={blocks} />;
};

const styles = StyleSheet.create({
  radar: {alignItems: 'center'},
  statusRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
  status: {flex: 1},
  stopButton: {minWidth: 82},
});
