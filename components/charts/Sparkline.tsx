import {useState} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {getTint, useTheme} from '../../helpers/theme';
import {
  layOutSparkline,
  type SparklinePoint,
  type ValueRange,
} from './sparklineGeometry';

interface SparklineProps {
  height: number;
  points: SparklinePoint[];
  /** Always in view, so that noise is not magnified. */
  minRange: ValueRange;
  /** The normal values, shaded between dashed limits. */
  band: ValueRange | null;
}

export const Sparkline = ({height, points, minRange, band}: SparklineProps) => {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const {path, getY} = layOutSparkline(points, minRange, {width, height});
  return (
    <View
      aria-hidden
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={height}>
        {band && (
          <>
            <Rect
              y={getY(band.max)}
              width={width}
              height={getY(band.min) - getY(band.max)}
              fill={getTint(theme.accent)}
            />
            <Path
              d={`M0 ${getY(band.max)}H${width}M0 ${getY(band.min)}H${width}`}
              stroke={theme.danger}
              strokeOpacity={0.7}
              strokeDasharray="3 5"
            />
          </>
        )}
        <Path
          d={path}
          fill="none"
          stroke={theme.accent}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};
