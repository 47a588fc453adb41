export interface MeasuredBlock {
  height: number;
  /** Such a block, a heading for example, is never the last of a page. */
  isKeptWithNext: boolean;
}

export interface PlacedBlock<Block> {
  block: Block;
  /** Below 1 for inseparable blocks that would not fit on an empty page. */
  scale: number;
}

const groupInseparableBlocks = <Block extends MeasuredBlock>(
  blocks: Block[],
): Block[][] => {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1)?.isKeptWithNext) {
      lastGroup.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
};

/** Fills pages of `pageHeight` in order, without cutting a block. */
export const paginateBlocks = <Block extends MeasuredBlock>(
  blocks: Block[],
  pageHeight: number,
): PlacedBlock<Block>[][] => {
  const pages: PlacedBlock<Block>[][] = [];
  let remainingHeight = 0;
  for (const group of groupInseparableBlocks(blocks)) {
    const groupHeight = group.reduce((sum, {height}) => sum + height, 0);
    if (pages.length === 0 || groupHeight > remainingHeight) {
      pages.push([]);
      remainingHeight = pageHeight;
    }
    const scale = Math.min(1, pageHeight / groupHeight);
    pages.at(-1)?.push(...group.map(block => ({block, scale})));
    remainingHeight = Math.max(0, remainingHeight - groupHeight);
  }
  return pages;
};
