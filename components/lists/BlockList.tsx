import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {useBottomPadding} from '../../helpers/useBottomPadding';
import type {Block} from './blocks';

interface BlockListProps extends Pick<
  FlashListProps<Block>,
  'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onScrollEndDrag'
> {
  blocks: Block[];
  /** Not virtualised, so it keeps its state. */
  header?: ReactNode;
  footer?: ReactNode;
}

const renderBlock = ({item}: {item: Block}) => item.element;
const getBlockKey = (block: Block) => block.key;
const getBlockType = (block: Block) => block.type;

// New rows are inserted near the top and must be seen, not scrolled past.
const maintainVisibleContentPosition = {disabled: true};

export const BlockList = ({
  blocks,
  header,
  footer,
  ...listProps
}: BlockListProps) => {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      {...listProps}
      data={blocks}
      renderItem={renderBlock}
      keyExtractor={getBlockKey}
      getItemType={getBlockType}
      maintainVisibleContentPosition={maintainVisibleContentPosition}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={header ? styles.header : styles.emptyHeader}>
          {header}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, {paddingBottom}]}>{footer}</View>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.screen},
  emptyHeader: {height: spacing.screen},
  header: {
    paddingTop: spacing.screen,
    paddingBottom: spacing.betweenCards,
    gap: spacing.betweenCards,
  },
  footer: {gap: spacing.betweenCards},
});
