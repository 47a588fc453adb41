import {StyleSheet, View} from 'react-native';
import {
  getBoxCenter,
  type AiBox,
  type ImageSize,
} from '../../../domain/optical/annotations';
import {layOutLabels} from '../../../domain/optical/layOutLabels';
import type {Rect} from '../../../domain/optical/photoGeometry';
import {fixedColors} from '../../../helpers/theme';
import {AppText} from '../../AppText';
import {messages} from './messages';
import {toPercent} from './toPercent';

interface BoxOverlayProps {
  boxes: AiBox[];
  /** The drawn photo and the part of it in which labels are visible, in points. */
  photoSize: ImageSize;
  bounds: Rect;
}

const LABEL_HEIGHT = 20;
const LABEL_PADDING = 6;
/** An upper estimate for bold text of 12 pt. */
const CHARACTER_WIDTH = 7.2;

const estimateLabelSize = (box: AiBox): ImageSize => ({
  width: messages.describeBox(box).length * CHARACTER_WIDTH + 3 * LABEL_PADDING,
  height: LABEL_HEIGHT,
});

export const BoxOverlay = ({boxes, photoSize, bounds}: BoxOverlayProps) => {
  const {width, height} = photoSize;
  const labelRects = layOutLabels(
    boxes.map(box => ({
      box: {
        x: box.x * width,
        y: box.y * height,
        width: box.w * width,
        height: box.h * height,
      },
      labelSize: estimateLabelSize(box),
    })),
    bounds,
  );

  return (
    <>
      {boxes.map((box, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={`${messages.describeBox(box)}, ${messages.describePosition(getBoxCenter(box))}`}
          style={[
            styles.box,
            {
              left: toPercent(box.x),
              top: toPercent(box.y),
              width: toPercent(box.w),
              height: toPercent(box.h),
            },
          ]}
        />
      ))}
      {boxes.map((box, index) => {
        const rect = labelRects[index];
        return (
          rect && (
            <View
              key={index}
              style={[
                styles.label,
                {
                  left: toPercent(rect.x / width),
                  top: toPercent(rect.y / height),
                  width: rect.width,
                },
              ]}>
              <AppText
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={styles.text}>
                {messages.describeBox(box)}
              </AppText>
            </View>
          )
        );
      })}
    </>
  );
};

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    borderWidth: 2.5,
    borderRadius: 6,
    borderColor: fixedColors.annotation,
  },
  label: {position: 'absolute', flexDirection: 'row'},
  text: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: LABEL_PADDING,
    lineHeight: LABEL_HEIGHT,
    borderRadius: 5,
    fontWeight: '700',
    color: fixedColors.onFill,
    backgroundColor: fixedColors.annotationLabel,
  },
});
