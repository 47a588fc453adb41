import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {PrintContext} from '../../../helpers/printContext';
import {ColorSchemeContext} from '../../../helpers/theme';

/** Holds views that are laid out and drawn for capture. Render it before the opaque `Screen`, which covers it. */
export const OffscreenLayer = ({children}: PropsWithChildren) => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
    <ColorSchemeContext value="light">
      <PrintContext value>{children}</PrintContext>
    </ColorSchemeContext>
  </View>
);

const styles = StyleSheet.create({
  layer: {overflow: 'hidden', pointerEvents: 'none'},
});
