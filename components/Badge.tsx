import {StyleSheet, View} from 'react-native';
import {getTint, radii, useTheme, type ThemeColor} from '../helpers/theme';
import {AppText} from './AppText';

export interface BadgeProps {
  label: string;
  color: ThemeColor;
}

export const Badge = ({label, color}: BadgeProps) => {
  const theme = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: getTint(theme[color])}]}>
      <AppText variant="caption" color={color} isBold>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 8, paddingVertical: 3, borderRadius: radii.badge},
});
