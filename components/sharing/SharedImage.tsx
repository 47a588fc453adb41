import type {Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Scan} from '../../domain/scans/scan';
import {ColorSchemeContext, fixedColors} from '../../helpers/theme';
import {AppText} from '../AppText';
import {AnnotatedPhoto} from '../results/photo/AnnotatedPhoto';
import {shareFooter} from './createShareText';

interface SharedImageProps {
  ref: Ref<View>;
  scan: Scan;
  onLoadEnd(): void;
}

/** The photo as it is shared. It carries the disclaimer, because some apps drop the text beside an image. */
export const SharedImage = ({ref, scan, onLoadEnd}: SharedImageProps) => (
  <ColorSchemeContext value="dark">
    <View ref={ref} aria-hidden collapsable={false} style={styles.image}>
      <AnnotatedPhoto scan={scan} onLoadEnd={onLoadEnd} />
      <AppText
        variant="caption"
        isCentered
        allowFontScaling={false}
        style={styles.caption}>
        {shareFooter}
      </AppText>
    </View>
  </ColorSchemeContext>
);

const styles = StyleSheet.create({
  // Behind the opaque screen: a view must be laid out and drawn to be captured.
  image: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: -1,
    backgroundColor: fixedColors.bar,
    pointerEvents: 'none',
  },
  caption: {padding: 10},
});
