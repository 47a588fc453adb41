import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {useBottomPadding} from '../../helpers/useBottomPadding';
import {useHasLargeText} from '../../helpers/useHasLargeText';

/**
 * Padded, scrolling screen content. `footer` holds the main action. It stays in
 * view, except with large text, where it would cover most of the screen.
 */
export const ScrollBody = ({
  footer,
  children,
}: PropsWithChildren<{footer?: ReactNode}>) => {
  const paddingBottom = useBottomPadding();
  const hasFixedFooter = !useHasLargeText() && Boolean(footer);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !hasFixedFooter && {paddingBottom},
        ]}>
        {children}
        {!hasFixedFooter && footer}
      </ScrollView>
      {hasFixedFooter && (
        <View style={[styles.footer, {paddingBottom}]}>{footer}</View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: spacing.screen,
    paddingBottom: 4,
    gap: spacing.betweenCards,
  },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: 8,
    gap: spacing.betweenCards,
  },
});
