import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {panBy, zoomBy, type ZoomBounds} from './zoomTransform';

const DOUBLE_TAP_SCALE = 3;

/** `withTiming` honours Reduce Motion by default. */
export const useZoom = (bounds: ZoomBounds) => {
  const transform = useSharedValue({x: 0, y: 0, scale: 1});

  const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) =>
    transform.set(
      zoomBy(transform.get(), scaleChange, {x: focalX, y: focalY}, bounds),
    ),
  );
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) =>
      transform.set(panBy(transform.get(), {x: changeX, y: changeY}, bounds)),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({x, y}) => {
      const current = transform.get();
      const factor = current.scale > 1 ? 1 / current.scale : DOUBLE_TAP_SCALE;
      transform.set(withTiming({...zoomBy(current, factor, {x, y}, bounds)}));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  const zoomAtCenter = (factor: number) => {
    const {width, height} = bounds.viewport;
    const center = {x: width / 2, y: height / 2};
    transform.set(
      withTiming({...zoomBy(transform.get(), factor, center, bounds)}),
    );
  };

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap),
    zoomStyle,
    zoomAtCenter,
  };
};
