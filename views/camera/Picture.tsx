import type {PropsWithChildren} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AnnotationLayer} from '../../components/results/photo/AnnotationLayer';
import type {AiBox, Marker} from '../../domain/optical/annotations';
import type {Rect} from '../../domain/optical/photoGeometry';
import {createJpegUri} from '../../helpers/useScanImageUri';
import type {CameraFrame} from '../../services/Camera';

interface PictureProps {
  /** Null while `children`, the live preview, are shown. */
  frame: CameraFrame | null;
  photoRect: Rect;
  uncoveredArea: Rect;
  markers?: Marker[];
  boxes?: AiBox[];
}

/** The live or frozen picture with its annotations. */
export const Picture = ({
  frame,
  photoRect,
  uncoveredArea,
  markers,
  boxes,
  children,
}: PropsWithChildren<PictureProps>) => {
  const {x, y, width, height} = photoRect;
  return (
    <>
      {frame === null && children}
      <View style={[styles.photo, {left: x, top: y, width, height}]}>
        {frame !== null && (
          <Image
            accessibilityIgnoresInvertColors
            source={{uri: createJpegUri(frame.jpegBase64)}}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        )}
        <AnnotationLayer
          markers={markers}
          boxes={boxes}
          photoSize={photoRect}
          bounds={{
            ...uncoveredArea,
            x: uncoveredArea.x - x,
            y: uncoveredArea.y - y,
          }}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  photo: {position: 'absolute', pointerEvents: 'none'},
});
