import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme, type ThemeColor} from '../helpers/theme';
import {AppText} from './AppText';
import {Radar} from './charts/Radar';
import {Icon} from './icons/Icon';
import type {IconName} from './icons/iconPaths';

interface EmptyStateProps {
  icon: IconName;
  color?: ThemeColor;
  title: string;
  text: string;
  /** A larger picture, for a tool's start screen. */
  isProminent?: boolean;
}

/** The height of the bars, the text and the actions that share the screen with the picture. */
const RESERVED_HEIGHT = 480;
const MIN_PICTURE_SIZE = 104;

/** The picture, headline and sentence of an empty, denied, failed or locked state. `children` are its actions. */
export const EmptyState = ({
  icon,
  color = 'accent',
  title,
  text,
  isProminent,
  children,
}: PropsWithChildren<EmptyStateProps>) => {
  const theme = useTheme();
  const {height, fontScale} = useWindowDimensions();
  const size = Math.max(
    MIN_PICTURE_SIZE,
    Math.min(isProminent ? 280 : 200, height - RESERVED_HEIGHT * fontScale),
  );
  return (
    <View style={styles.container}>
      <Radar size={size}>
        <Icon
          name={icon}
          color={theme[color]}
          size={Math.max(20, size * 0.14)}
        />
      </Radar>
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.text}>
        {text}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  title: {marginTop: 6, maxWidth: 330},
  text: {maxWidth: 320},
  actions: {marginTop: 12, gap: 8, minWidth: 170},
});
