import {StyleSheet, View} from 'react-native';
import type {
  AiBox,
  ImageSize,
  Marker,
} from '../../../domain/optical/annotations';
import {toViewPoint, type Rect} from '../../../domain/optical/photoGeometry';
import {BoxOverlay} from './BoxOverlay';
import {MarkerRing} from './MarkerRing';

interface AnnotationLayerProps {
  markers?: Marker[];
  boxes?: AiBox[];
  /** The size at which the photo is drawn, in points. */
  photoSize: ImageSize;
  /** The visible area for labels, relative to the photo; the photo itself by default. */
  bounds?: Rect;
}

/** Markers and boxes. It fills its parent, which must be the photo's rectangle. */
export const AnnotationLayer = ({
  markers = [],
  boxes = [],
  photoSize,
  bounds,
}: AnnotationLayerProps) => {
  const photoRect = {...photoSize, x: 0, y: 0};
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <BoxOverlay
        boxes={boxes}
        photoSize={photoSize}
        bounds={bounds ?? photoRect}
      />
      {markers.map(marker => (
        <MarkerRing
          key={marker.index}
          marker={marker}
          center={toViewPoint(marker, photoRect)}
          bounds={bounds ?? photoRect}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({layer: {pointerEvents: 'none'}});
