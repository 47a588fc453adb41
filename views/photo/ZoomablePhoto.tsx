import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/controls/IconButton';
import {AnnotatedPhoto} from '../../components/results/photo/AnnotatedPhoto';
import type {ImageSize} from '../../domain/optical/annotations';
import {getContainRect} from '../../domain/optical/photoGeometry';
import type {Scan} from '../../domain/scans/scan';
import {fixedColors, spacing} from '../../helpers/theme';
import {useBottomPadding} from '../../helpers/useBottomPadding';
import {messages} from './messages';
import {useZoom} from './useZoom';

interface ZoomablePhotoProps {
  scan: Scan;
  imageSize: ImageSize;
}

const BUTTON_ZOOM_FACTOR = 2;

export const ZoomablePhoto = ({scan, imageSize}: ZoomablePhotoProps) => {
  const paddingBottom = useBottomPadding();
  const [viewport, setViewport] = useState<ImageSize>(useWindowDimensions());
  const photo = getContainRect(imageSize, {...viewport, x: 0, y: 0});
  const {gesture, zoomStyle, zoomAtCenter} = useZoom({viewport, photo});

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({nativeEvent}) => setViewport(nativeEvent.layout)}
          style={styles.viewport}>
          <Animated.View style={[{width: photo.width}, zoomStyle]}>
            <AnnotatedPhoto scan={scan} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.controls, {paddingBottom}]}>
        <IconButton
          icon="subtract"
          label={messages.zoomOut}
          onPress={() => zoomAtCenter(1 / BUTTON_ZOOM_FACTOR)}
        />
        <AppText
          variant="detail"
          color="textSecondary"
          isCentered
          style={styles.hint}>
          {messages.hint}
        </AppText>
        <IconButton
          icon="add"
          label={messages.zoomIn}
          onPress={() => zoomAtCenter(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: fixedColors.bar,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 8,
    paddingHorizontal: spacing.screen,
    backgroundColor: fixedColors.bar,
  },
  hint: {flex: 1},
});
