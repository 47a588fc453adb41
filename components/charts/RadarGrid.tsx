import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../helpers/theme';
import {
  formatRadarPoint,
  RADAR_DISC_RADIUS,
  RADAR_VIEW_BOX,
} from './radarGeometry';

const ringRadii = [0.5, 0.7, RADAR_DISC_RADIUS];

const drawSpokes = (count: number, innerRadius: number, outerRadius: number) =>
  Array.from(
    {length: count},
    (_, index) =>
      `M${formatRadarPoint(index / count, innerRadius)}L${formatRadarPoint(index / count, outerRadius)}`,
  ).join('');

const axes = drawSpokes(4, 0, RADAR_DISC_RADIUS);
const minorTicks = drawSpokes(72, 0.94, 0.96);
const majorTicks = drawSpokes(12, 0.94, 0.995);

export const RadarGrid = memo(({size}: {size: number}) => {
  const {accent} = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={RADAR_VIEW_BOX}
      style={StyleSheet.absoluteFill}>
      <Circle r={RADAR_DISC_RADIUS} fill={accent} fillOpacity={0.06} />
      <G fill="none" stroke={accent} strokeWidth={2 / size}>
        {ringRadii.map(radius => (
          <Circle key={radius} r={radius} strokeOpacity={0.24} />
        ))}
        <Path d={axes} strokeOpacity={0.12} />
        <Path d={minorTicks} strokeOpacity={0.28} />
        <Path d={majorTicks} strokeOpacity={0.6} />
      </G>
    </Svg>
  );
});
