import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

/** Keeps content that is not a picture below the mode switch. */
export const Inset = ({top, children}: PropsWithChildren<{top: number}>) => (
  <View style={[styles.content, {paddingTop: top}]}>{children}</View>
);

const styles = StyleSheet.create({content: {flex: 1}});
