import {StyleSheet, View} from 'react-native';
import {getTint, useTheme, type ThemeColor} from '../../helpers/theme';
import {Icon} from './Icon';
import type {IconName} from './iconPaths';

interface IconTileProps {
  icon: IconName;
  color?: ThemeColor;
  size?: number;
}

export const IconTile = ({
  icon,
  color = 'accent',
  size = 40,
}: IconTileProps) => {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: getTint(theme[color]),
        },
      ]}>
      <Icon name={icon} color={theme[color]} size={size * 0.55} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
