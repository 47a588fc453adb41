import {useContext} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {PrintContext} from '../helpers/printContext';
import {useTheme, type ThemeColor} from '../helpers/theme';

const textVariants = StyleSheet.create({
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  title: {fontSize: 21, lineHeight: 27, fontWeight: '700'},
  label: {fontSize: 16, lineHeight: 21, fontWeight: '500'},
  body: {fontSize: 15, lineHeight: 21},
  detail: {fontSize: 13, lineHeight: 18},
  caption: {fontSize: 12, lineHeight: 16},
});

interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  color?: ThemeColor;
  isBold?: boolean;
  isCentered?: boolean;
  /** Digits of equal width, for numbers that change live. */
  isTabular?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) => {
  const theme = useTheme();
  const isPrinted = useContext(PrintContext);
  return (
    <Text
      allowFontScaling={!isPrinted}
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        textVariants[variant],
        {color: theme[color]},
        isBold && styles.bold,
        isCentered ? styles.centered : styles.leftAligned,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  bold: {fontWeight: '600'},
  centered: {textAlign: 'center'},
  // The layout is left-to-right, also for a right-to-left device name.
  leftAligned: {textAlign: 'left'},
  tabular: {fontVariant: ['tabular-nums']},
});
