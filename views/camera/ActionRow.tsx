import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

/** Wraps when large text leaves no room. */
export const ActionRow = ({children}: PropsWithChildren) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
