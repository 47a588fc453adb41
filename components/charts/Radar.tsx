import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../helpers/theme';
import {RadarDot, type RadarDotData} from './RadarDot';
import {RadarGrid} from './RadarGrid';
import {RADAR_HUB_RADIUS} from './radarGeometry';
import {RadarSweep} from './RadarSweep';

interface RadarProps {
  size: number;
  dots?: RadarDotData[];
  isSweeping?: boolean;
}

/** Decorative: a dot shows neither direction nor distance. `children` fill the hub. */
export const Radar = ({
  size,
  dots = [],
  isSweeping,
  children,
}: PropsWithChildren<RadarProps>) => {
  const theme = useTheme();
  const hubSize = size * RADAR_HUB_RADIUS;
  return (
    <View aria-hidden style={[styles.centered, {width: size, height: size}]}>
      <RadarGrid size={size} />
      {isSweeping && <RadarSweep size={size} />}
      {dots.map(dot => (
        <RadarDot key={dot.seed} {...dot} radarSize={size} />
      ))}
      <View
        style={[
          styles.centered,
          styles.hub,
          {
            width: hubSize,
            height: hubSize,
            borderRadius: hubSize / 2,
            backgroundColor: theme.surface,
            borderColor: theme.border,
          },
        ]}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  hub: {borderWidth: 1},
});
