import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

const MIN_BUTTON_WIDTH = 120;

/** Buttons of equal width, which stack when large text leaves no room. */
export const ButtonRow = ({children}: PropsWithChildren) => {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button =>
          button && (
            <View
              style={[styles.cell, {flexBasis: MIN_BUTTON_WIDTH * fontScale}]}>
              {button}
            </View>
          ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  cell: {flexGrow: 1},
});
