import {StyleSheet} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Touchable} from '../../components/controls/Touchable';
import {messages as photoMessages} from '../../components/results/photo/messages';
import type {Candidate} from '../../domain/optical/candidate';
import {toViewPoint, type Rect} from '../../domain/optical/photoGeometry';
import {fixedColors, MIN_TOUCH_SIZE, useTheme} from '../../helpers/theme';
import {messages} from './messages';

interface CandidateRingProps {
  candidate: Candidate;
  photoRect: Rect;
  onPress(): void;
}

const HALF_SIZE = MIN_TOUCH_SIZE / 2;
const circle = {cx: HALF_SIZE, cy: HALF_SIZE, r: 18, fill: 'none'};

/** Dashed, amber and without a number, unlike a marker. */
export const CandidateRing = ({
  candidate,
  photoRect,
  onPress,
}: CandidateRingProps) => {
  const theme = useTheme();
  const {x, y} = toViewPoint(candidate, photoRect);
  return (
    <Touchable
      aria-label={messages.describeCandidate(
        photoMessages.describePosition(candidate),
      )}
      onPress={onPress}
      style={[styles.ring, {left: x - HALF_SIZE, top: y - HALF_SIZE}]}>
      <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} aria-hidden>
        <Circle {...circle} stroke={fixedColors.scrim} strokeWidth={5} />
        <Circle
          {...circle}
          stroke={theme.warning}
          strokeWidth={2.5}
          strokeDasharray="7 4.3"
        />
      </Svg>
    </Touchable>
  );
};

const styles = StyleSheet.create({ring: {position: 'absolute'}});
