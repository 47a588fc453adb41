import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {createStylesHook, spacing} from '../../helpers/theme';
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
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const hasFixedFooter = !useHasLargeText() && Boolean(footer);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // A smaller overflow hides only padding.
  const isContentCovered = contentHeight - viewportHeight > spacing.screen;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={({nativeEvent}) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={[
          styles.content,
          !hasFixedFooter && {paddingBottom},
        ]}>
        {children}
        {!hasFixedFooter && footer}
      </ScrollView>
      {hasFixedFooter && (
        <View
          style={[
            styles.footer,
            isContentCovered && styles.divider,
            {paddingBottom},
          ]}>
          {footer}
        </View>
      )}
    </>
  );
};

const useStyles = createStylesHook(theme => ({
  content: {
    flexGrow: 1,
    padding: spacing.screen,
    paddingBottom: 4,
    gap: spacing.betweenCards,
  },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: 7,
    gap: spacing.betweenCards,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  divider: {borderColor: theme.border},
}));
