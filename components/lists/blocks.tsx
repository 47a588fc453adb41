import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {GroupItem} from './GroupItem';
import {SectionTitle} from './SectionTitle';

/** The smallest part of a result: one item of a virtualised list or of a report page. */
export interface Block {
  key: string;
  /** Blocks of one type are recycled into each other. */
  type: 'card' | 'title' | 'row';
  element: ReactElement;
}

export const createCardBlock = (key: string, card: ReactElement): Block => ({
  key,
  type: 'card',
  element: <View style={styles.spaced}>{card}</View>,
});

/** A rounded group under an optional title. Without rows there are no blocks. */
export const createGroupBlocks = (
  title: string | null,
  rows: {key: string; element: ReactElement}[],
): Block[] => {
  const rowBlocks = rows.map(({key, element}, index): Block => {
    const isLast = index === rows.length - 1;
    return {
      key,
      type: 'row',
      element: (
        <View style={isLast && styles.spaced}>
          <GroupItem isFirst={index === 0} isLast={isLast}>
            {element}
          </GroupItem>
        </View>
      ),
    };
  });
  if (title === null || rows.length === 0) {
    return rowBlocks;
  }
  return [
    {
      key: `title:${title}`,
      type: 'title',
      element: <SectionTitle title={title} />,
    },
    ...rowBlocks,
  ];
};

const styles = StyleSheet.create({
  spaced: {paddingBottom: spacing.betweenCards},
});
