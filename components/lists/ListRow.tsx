import {useContext, type ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {PrintContext} from '../../helpers/printContext';
import {useTheme, type ThemeColor} from '../../helpers/theme';
import {useHasLargeText} from '../../helpers/useHasLargeText';
import {AppText} from '../AppText';
import type {BadgeProps} from '../Badge';
import {BadgeRow} from '../BadgeRow';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../icons/Icon';
import type {IconName} from '../icons/iconPaths';
import {IconTile} from '../icons/IconTile';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ThemeColor;
  /** Truncates a long title from a device or the user. */
  titleLineCount?: number;
  lines?: string[];
  badges?: BadgeProps[];
  icon?: IconName;
  iconColor?: ThemeColor;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export const ListRow = ({
  title,
  titleColor,
  titleLineCount,
  lines = [],
  badges = [],
  icon,
  iconColor,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps) => {
  const theme = useTheme();
  const isPrinted = useContext(PrintContext);
  const hasLargeText = useHasLargeText();
  const isPressable = onPress !== undefined && !isPrinted;
  const chevron = isPressable && (
    <Icon name="chevron" color={theme.textSecondary} size={18} />
  );

  const content = (
    <>
      {leading ??
        (icon && !hasLargeText && <IconTile icon={icon} color={iconColor} />)}
      <View style={styles.text}>
        <AppText
          variant="label"
          color={titleColor}
          numberOfLines={isPrinted ? undefined : titleLineCount}>
          {title}
        </AppText>
        {lines.map((line, index) => (
          <AppText key={index} variant="detail" color="textSecondary">
            {line}
          </AppText>
        ))}
        <BadgeRow badges={badges} />
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  return isPressable ? (
    <Touchable
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    // A control in `trailing` must stay reachable on its own.
    <View
      accessible={trailing === undefined}
      {...accessibilityProps}
      style={styles.row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: {flex: 1, gap: 1},
});
