import fc from 'fast-check';
import {paginateBlocks} from './paginateBlocks';

const createBlock = (name, height, isKeptWithNext = false) => ({
  name,
  height,
  isKeptWithNext,
});

const getNames = pages => pages.map(page => page.map(({block}) => block.name));

test('a block that does not fit starts the next page', () => {
  const blocks = [
    createBlock('a', 60),
    createBlock('b', 40),
    createBlock('c', 1),
  ];

  expect(getNames(paginateBlocks(blocks, 100))).toEqual([['a', 'b'], ['c']]);
});

test('headings move to the page of the block that follows them', () => {
  const blocks = [
    createBlock('a', 60),
    createBlock('heading', 10, true),
    createBlock('subheading', 10, true),
    createBlock('b', 30),
  ];

  expect(getNames(paginateBlocks(blocks, 100))).toEqual([
    ['a'],
    ['heading', 'subheading', 'b'],
  ]);
});

test('a block taller than a page is scaled to fit a page of its own', () => {
  const blocks = [
    createBlock('a', 10),
    createBlock('tall', 400),
    createBlock('b', 10),
  ];

  expect(
    paginateBlocks(blocks, 100).map(page => page.map(({scale}) => scale)),
  ).toEqual([[1], [0.25], [1]]);
});

const arbitraryBlocks = fc.array(
  fc.record({
    height: fc.integer({min: 0, max: 300}),
    isKeptWithNext: fc.boolean(),
  }),
);

test('every block is placed once, in order', () => {
  fc.assert(
    fc.property(arbitraryBlocks, blocks => {
      expect(
        paginateBlocks(blocks, 100)
          .flat()
          .map(({block}) => block),
      ).toEqual(blocks);
    }),
  );
});

test('no page overflows', () => {
  fc.assert(
    fc.property(arbitraryBlocks, blocks => {
      for (const page of paginateBlocks(blocks, 100)) {
        expect(
          page.reduce((sum, {block, scale}) => sum + block.height * scale, 0),
        ).toBeLessThan(100.001);
      }
    }),
  );
});
