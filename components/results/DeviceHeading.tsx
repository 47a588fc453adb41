import {StyleSheet, View} from 'react-native';
import type {ThemeColor} from '../../helpers/theme';
import {AppText} from '../AppText';
import type {BadgeProps} from '../Badge';
import {BadgeRow} from '../BadgeRow';
import type {IconName} from '../icons/iconPaths';
import {IconTile} from '../icons/IconTile';

export interface DeviceAppearance {
  title: string;
  icon: IconName;
  iconColor: ThemeColor;
  badges: BadgeProps[];
}

/** The top of a Wi-Fi or Bluetooth device's detail screen. */
export const DeviceHeading = ({
  title,
  icon,
  iconColor,
  badges,
}: DeviceAppearance) => (
  <View style={styles.row}>
    <IconTile icon={icon} color={iconColor} size={60} />
    <View style={styles.text}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <BadgeRow badges={badges} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 4,
  },
  text: {flex: 1},
});
