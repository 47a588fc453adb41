import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {fixedColors} from '../../helpers/theme';

const HALF_PERIOD_MS = 500;
const MIN_OPACITY = 0.5;

/** A red glow behind the screen. With Reduce Motion, Reanimated skips the pulse and the glow stays. */
export const SpikePulse = () => {
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(MIN_OPACITY, {duration: HALF_PERIOD_MS}), -1, true),
    );
    return () => cancelAnimation(opacity);
  }, [opacity]);

  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, pulse]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="spikeGlow" cx="50%" cy="18%" r="75%">
            <Stop
              offset={0}
              stopColor={fixedColors.annotation}
              stopOpacity={0.26}
            />
            <Stop
              offset={1}
              stopColor={fixedColors.annotation}
              stopOpacity={0}
            />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#spikeGlow)" />
      </Svg>
    </Animated.View>
  );
};
