import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createStylesHook, radii} from '../../helpers/theme';

/** One row's share of a rounded group, so that a virtualised list can draw the group row by row. */
export const GroupItem = ({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{isFirst: boolean; isLast: boolean}>) => {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(theme => ({
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
