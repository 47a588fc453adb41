import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/controls/Touchable';
import {MIN_TOUCH_SIZE, spacing} from '../../helpers/theme';
import {messages} from './messages';
import {overlayColor} from './overlayColor';

const ZOOM_STEPS = [2, 4];

interface ZoomButtonProps {
  zoom: number;
  maxZoom: number;
  onChange(zoom: number): void;
}

/** Steps through the zoom levels, for users who cannot pinch. */
export const ZoomButton = ({zoom, maxZoom, onChange}: ZoomButtonProps) => (
  <Touchable
    aria-label={`${messages.zoom} ${messages.describeZoom(zoom)}`}
    onPress={() =>
      onChange(ZOOM_STEPS.find(step => step > zoom && step <= maxZoom) ?? 1)
    }
    style={styles.button}>
    <AppText variant="detail" isBold isTabular maxFontSizeMultiplier={1.3}>
      {messages.describeZoom(zoom)}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: spacing.betweenCards,
    right: spacing.screen,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: overlayColor,
  },
});
