import {useRef} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {messages as photoMessages} from '../../components/results/photo/messages';
import {
  containsPoint,
  getGridCellCenter,
  toViewPoint,
  type Point,
  type Rect,
} from '../../domain/optical/photoGeometry';
import {messages} from './messages';

interface TouchSurfaceProps {
  /** The visible part of the picture, which the screen reader's actions divide into nine cells. */
  visibleRect: Rect;
  isDisabled: boolean;
  /** `point` is in the viewport's coordinates. */
  onTap(point: Point): void;
  /** `scaleChange` is relative to the previous call. */
  onPinch(scaleChange: number): void;
}

const CENTER_CELL_INDEX = 4;

const accessibilityActions = photoMessages.gridCellNames.map(name => ({
  name,
  label: messages.describeMarkAction(name),
}));

export const TouchSurface = ({
  visibleRect,
  isDisabled,
  onTap,
  onPinch,
}: TouchSurfaceProps) => {
  // The point at which the finger landed. A screen reader or a keyboard presses without one.
  const touchPoint = useRef<Point | null>(null);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange}) => onPinch(scaleChange));

  const tapCell = (cellIndex: number) =>
    onTap(toViewPoint(getGridCellCenter(cellIndex), visibleRect));

  const handlePress = () => {
    const point = touchPoint.current;
    touchPoint.current = null;
    if (point === null || !Number.isFinite(point.x)) {
      tapCell(CENTER_CELL_INDEX);
    } else if (containsPoint(visibleRect, point)) {
      onTap(point);
    }
  };

  return (
    <GestureDetector gesture={pinch}>
      <Pressable
        role="button"
        aria-label={messages.picture}
        accessibilityHint={messages.pictureHint}
        accessibilityActions={isDisabled ? [] : accessibilityActions}
        onAccessibilityAction={({nativeEvent}) =>
          tapCell(photoMessages.gridCellNames.indexOf(nativeEvent.actionName))
        }
        disabled={isDisabled}
        android_disableSound
        onPressIn={({nativeEvent: {locationX, locationY}}) => {
          touchPoint.current = {x: locationX, y: locationY};
        }}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
};
