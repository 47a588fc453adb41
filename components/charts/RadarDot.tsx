import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {getTint, useTheme, type ThemeColor} from '../../helpers/theme';
import {getDotPosition} from './radarGeometry';

export interface RadarDotData {
  /** Fixes the dot's position. */
  seed: number;
  color: ThemeColor;
  /** Size sets a flagged dot apart without relying on colour. */
  isLarge: boolean;
}

export const RadarDot = memo(
  ({seed, color, isLarge, radarSize}: RadarDotData & {radarSize: number}) => {
    const theme = useTheme();
    const scale = useSharedValue(0);
    useEffect(() => scale.set(withSpring(1)), [scale]);
    const scaling = useAnimatedStyle(() => ({
      transform: [{scale: scale.get()}],
    }));

    const size = radarSize * (isLarge ? 0.11 : 0.062);
    const {x, y} = getDotPosition(seed);
    const frame = {
      left: ((1 + x) * radarSize - size) / 2,
      top: ((1 + y) * radarSize - size) / 2,
      width: size,
      height: size,
      backgroundColor: getTint(theme[color]),
    };

    return (
      <Animated.View
        style={[styles.halo, isLarge && styles.raised, frame, scaling]}>
        <View style={[styles.core, {backgroundColor: theme[color]}]} />
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
  },
  raised: {zIndex: 1},
  core: {width: '48%', height: '48%', borderRadius: 999},
});
