import {StyleSheet, View} from 'react-native';
import type {ThemeColor} from '../../helpers/theme';
import {AppText} from '../AppText';
import {ProgressArc} from './ProgressArc';

interface GaugeProps {
  size: number;
  fraction: number;
  color: ThemeColor;
  /** Null shows a dash. */
  value: string | null;
  unit: string;
}

const ARC_LENGTH_TURNS = 2 / 3;
/** The part of the circle's height that the open arc leaves empty. */
const EMPTY_HEIGHT_FRACTION = 0.22;
const MAX_FULL_SIZE_LENGTH = 5;

/** A large live number in an open arc. The number scales with the arc, not with the user's text size. */
export const Gauge = ({size, fraction, color, value, unit}: GaugeProps) => {
  const text = value ?? '–';
  const fontSize = size * (text.length > MAX_FULL_SIZE_LENGTH ? 0.19 : 0.24);
  return (
    <View
      accessible
      style={[styles.gauge, {height: size * (1 - EMPTY_HEIGHT_FRACTION)}]}>
      <ProgressArc
        size={size}
        strokeWidth={size * 0.05}
        fraction={fraction}
        color={color}
        startTurns={-ARC_LENGTH_TURNS / 2}
        lengthTurns={ARC_LENGTH_TURNS}>
        <AppText
          variant="display"
          color={value === null ? 'textSecondary' : 'text'}
          isTabular
          allowFontScaling={false}
          style={{fontSize, lineHeight: size * 0.28}}>
          {text}
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}>
          {unit}
        </AppText>
      </ProgressArc>
    </View>
  );
};

const styles = StyleSheet.create({
  gauge: {alignSelf: 'center', overflow: 'hidden'},
});
