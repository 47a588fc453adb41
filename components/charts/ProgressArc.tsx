import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme, type ThemeColor} from '../../helpers/theme';
import {createArcPath} from './arcGeometry';

interface ProgressArcProps {
  size: number;
  strokeWidth: number;
  /** Clipped to 0–1. */
  fraction: number;
  color?: ThemeColor;
  startTurns?: number;
  lengthTurns?: number;
}

/** A ring, or a part of one, that fills clockwise. `children` are centred in it. */
export const ProgressArc = ({
  size,
  strokeWidth,
  fraction,
  color = 'accent',
  startTurns = 0,
  lengthTurns = 1,
  children,
}: PropsWithChildren<ProgressArcProps>) => {
  const theme = useTheme();
  const radius = (size - strokeWidth) / 2;
  const filledTurns = lengthTurns * Math.min(1, fraction);
  const stroke = {fill: 'none', strokeWidth, strokeLinecap: 'round'} as const;
  return (
    <View style={[styles.centered, {width: size, height: size}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width={size}
          height={size}
          viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
          <Path
            {...stroke}
            d={createArcPath(startTurns, lengthTurns, radius)}
            stroke={theme.border}
          />
          {fraction > 0 && (
            <Path
              {...stroke}
              d={createArcPath(startTurns, filledTurns, radius)}
              stroke={theme[color]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
});
