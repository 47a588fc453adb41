import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {createStylesHook} from '../../helpers/theme';
import {messages} from './messages';

const STEP_DURATION_MS = 400;

/** With Reduce Motion, Reanimated skips the transition between steps. */
export const CountdownBar = ({fraction}: {fraction: number}) => {
  const styles = useStyles();
  const scale = useSharedValue(0);
  useEffect(
    () =>
      scale.set(
        withTiming(fraction, {
          duration: STEP_DURATION_MS,
          easing: Easing.out(Easing.quad),
        }),
      ),
    [fraction, scale],
  );
  const scaling = useAnimatedStyle(() => ({
    transform: [{scaleX: scale.get()}],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={messages.progress}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}>
      <Animated.View style={[styles.fill, scaling]} />
    </View>
  );
};

const useStyles = createStylesHook(theme => ({
  track: {height: 4, backgroundColor: theme.border},
  fill: {flex: 1, backgroundColor: theme.accent, transformOrigin: 'left'},
}));
