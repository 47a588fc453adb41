import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {fixedColors} from '../../helpers/theme';
import {Icon} from '../icons/Icon';

const SIZE = 68;
const PRESSED_SCALE = 0.88;

export const RaisedTabIcon = ({
  isPressed,
  isDimmed,
}: {
  isPressed: boolean;
  isDimmed: boolean;
}) => {
  const scale = useSharedValue(1);
  useEffect(
    () =>
      scale.set(
        withSpring(isPressed ? PRESSED_SCALE : 1, {
          duration: 300,
          dampingRatio: 0.5,
        }),
      ),
    [scale, isPressed],
  );
  const scaling = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  return (
    <Animated.View style={[styles.circle, isDimmed && styles.dimmed, scaling]}>
      <Icon
        name="camera"
        color={isDimmed ? fixedColors.activeTab : fixedColors.onActiveTab}
        size={28}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 5,
    borderColor: fixedColors.bar,
    backgroundColor: fixedColors.activeTab,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: {backgroundColor: fixedColors.dimmedTab},
});
