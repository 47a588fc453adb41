import {memo, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../helpers/theme';
import {
  formatRadarPoint,
  RADAR_DISC_RADIUS,
  RADAR_VIEW_BOX,
} from './radarGeometry';

const ROTATION_DURATION_MS = 3000;
const LEADING_EDGE_TURNS = 0.15;
const SECTOR_COUNT = 28;
const SECTOR_TURNS = 0.007;

const leadingEdge = formatRadarPoint(LEADING_EDGE_TURNS, RADAR_DISC_RADIUS);

// SVG has no conic gradient; stacked translucent sectors approximate one.
const sectors = Array.from({length: SECTOR_COUNT}, (_, index) => {
  const trailingEdge = formatRadarPoint(
    LEADING_EDGE_TURNS - (index + 1) * SECTOR_TURNS,
    RADAR_DISC_RADIUS,
  );
  return `M0 0L${trailingEdge}A${RADAR_DISC_RADIUS} ${RADAR_DISC_RADIUS} 0 0 1 ${leadingEdge}Z`;
});

/** With Reduce Motion, Reanimated skips the rotation and the sweep stands still. */
export const RadarSweep = memo(({size}: {size: number}) => {
  const {accent} = useTheme();
  const angleDeg = useSharedValue(0);

  useEffect(() => {
    angleDeg.set(
      withRepeat(
        withTiming(360, {
          duration: ROTATION_DURATION_MS,
          easing: Easing.linear,
        }),
        -1,
      ),
    );
    return () => cancelAnimation(angleDeg);
  }, [angleDeg]);

  const rotation = useAnimatedStyle(() => ({
    transform: [{rotate: `${angleDeg.get()}deg`}],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
      <Svg width={size} height={size} viewBox={RADAR_VIEW_BOX}>
        {sectors.map(sector => (
          <Path key={sector} d={sector} fill={accent} fillOpacity={0.016} />
        ))}
        <Path
          d={`M0 0L${leadingEdge}`}
          stroke={accent}
          strokeWidth={3 / size}
        />
      </Svg>
    </Animated.View>
  );
});
