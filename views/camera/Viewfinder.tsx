import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {fixedColors, spacing} from '../../helpers/theme';
import {useBottomPadding} from '../../helpers/useBottomPadding';
import type {useViewfinderLayout} from './useViewfinderLayout';

interface ViewfinderProps {
  layout: ReturnType<typeof useViewfinderLayout>;
  /** The hint and the buttons, which lie over the bottom of the picture. */
  panel: ReactNode;
}

/** `children` are the picture, edge to edge. */
export const Viewfinder = ({
  layout,
  panel,
  children,
}: PropsWithChildren<ViewfinderProps>) => {
  const paddingBottom = useBottomPadding();
  return (
    <View
      testID="viewfinder"
      onLayout={layout.onViewportLayout}
      style={styles.viewport}>
      {children}
      <View
        onLayout={layout.onPanelLayout}
        style={[styles.panel, {paddingBottom}]}>
        {panel}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: fixedColors.bar,
  },
  panel: {
    maxHeight: '75%',
    paddingHorizontal: spacing.screen,
    paddingTop: 8,
    gap: 10,
    pointerEvents: 'box-none',
  },
});
