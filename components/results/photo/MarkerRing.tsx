import {StyleSheet, View} from 'react-native';
import type {Marker} from '../../../domain/optical/annotations';
import type {Point, Rect} from '../../../domain/optical/photoGeometry';
import {fixedColors} from '../../../helpers/theme';
import {MARKER_NUMBER_SIZE, MarkerNumber} from './MarkerNumber';
import {messages} from './messages';
import {toPercent} from './toPercent';

interface MarkerRingProps {
  marker: Marker;
  /** The marker's position and the visible part of the photo, in points. */
  center: Point;
  bounds: Rect;
}

const RING_SIZE = 40;
const NUMBER_OVERHANG = MARKER_NUMBER_SIZE / 2;
const REQUIRED_MARGIN = RING_SIZE / 2 + NUMBER_OVERHANG;

/** The ring is empty, so that the marked point stays visible. */
export const MarkerRing = ({marker, center, bounds}: MarkerRingProps) => {
  const isNearTop = center.y - bounds.y < REQUIRED_MARGIN;
  const isNearRight = bounds.x + bounds.width - center.x < REQUIRED_MARGIN;
  return (
    <View
      accessible
      role="img"
      aria-label={`${messages.describeMarker(marker.index)}, ${messages.describePosition(marker)}`}
      style={[
        styles.marker,
        {left: toPercent(marker.x), top: toPercent(marker.y)},
      ]}>
      <View style={styles.ring} />
      <View
        style={[
          styles.number,
          isNearTop ? styles.below : styles.above,
          isNearRight ? styles.left : styles.right,
        ]}>
        <MarkerNumber index={marker.index} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    marginLeft: -RING_SIZE / 2,
    marginTop: -RING_SIZE / 2,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 3,
    borderColor: fixedColors.annotation,
  },
  number: {position: 'absolute'},
  above: {top: -NUMBER_OVERHANG},
  below: {bottom: -NUMBER_OVERHANG},
  left: {left: -NUMBER_OVERHANG},
  right: {right: -NUMBER_OVERHANG},
});
