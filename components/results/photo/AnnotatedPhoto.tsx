import {useEffect, useState} from 'react';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Scan} from '../../../domain/scans/scan';
import {createStylesHook} from '../../../helpers/theme';
import {useScanImageUri} from '../../../helpers/useScanImageUri';
import {AppText} from '../../AppText';
import {AnnotationLayer} from './AnnotationLayer';
import {messages} from './messages';

interface AnnotatedPhotoProps {
  scan: Scan;
  /** Called when the photo has been drawn or has failed to load, and at once without a photo. */
  onLoadEnd?: () => void;
}

/** The saved photo with its markers or boxes, as wide as its parent. */
export const AnnotatedPhoto = ({scan, onLoadEnd}: AnnotatedPhotoProps) => {
  const styles = useStyles();
  const uri = useScanImageUri(scan);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const {result} = scan;

  useEffect(() => {
    if (uri === null) {
      onLoadEnd?.();
    }
  }, [uri, onLoadEnd]);

  if (uri === null || !('imageSize' in result)) {
    return null;
  }
  const aspectRatio = result.imageSize.width / result.imageSize.height;
  return (
    <View
      collapsable={false}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.photo, {aspectRatio}]}>
      <Image
        accessible
        role="img"
        aria-label={messages.photo}
        accessibilityIgnoresInvertColors
        source={{uri}}
        // A capture must not catch Android's fade-in.
        fadeDuration={0}
        onError={() => setFailedUri(uri)}
        onLoadEnd={onLoadEnd}
        style={StyleSheet.absoluteFill}
      />
      {failedUri === uri ? (
        <AppText color="textSecondary" isCentered>
          {messages.photoUnreadable}
        </AppText>
      ) : (
        <AnnotationLayer
          markers={result.tool === 'ai' ? [] : result.markers}
          boxes={result.tool === 'ai' ? result.boxes : []}
          photoSize={{width, height: width / aspectRatio}}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(theme => ({
  photo: {
    width: '100%',
    overflow: 'hidden',
    justifyContent: 'center',
    backgroundColor: theme.surfaceRaised,
  },
}));
