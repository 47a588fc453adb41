import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {useBottomPadding} from '../../helpers/useBottomPadding';

/** Padded, scrolling screen content. `footer` holds the main action and stays in view. */
export const ScrollBody = ({
  footer,
  children,
}: PropsWithChildren<{footer?: ReactNode}>) => {
  const paddingBottom = useBottomPadding();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && {paddingBottom}]}>
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, {paddingBottom}]}>{footer}</View>}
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
