import seedrandom from 'seedrandom';

export type Random = ReturnType<typeof createRandom>;

export const createRandom = (seed: string) => {
  const sampleFraction = seedrandom.alea(seed);
  const sampleUniform = (min: number, max: number) =>
    min + sampleFraction() * (max - min);
  const sampleInteger = (min: number, max: number) =>
    Math.floor(sampleUniform(min, max + 1));
  const pickItem = <Item>(items: readonly Item[]): Item => {
    const item = items[sampleInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError('pickItem requires a non-empty array.');
    }
    return item;
  };
  return {
    sampleUniform,
    /** Both bounds are inclusive. */
    sampleInteger,
    pickItem,
    sampleLogUniform: (min: number, max: number) =>
      Math.exp(sampleUniform(Math.log(min), Math.log(max))),
    /** Triangular in ±`limit`. */
    sampleJitter: (limit: number) =>
      (sampleFraction() - sampleFraction()) * limit,
    sampleBoolean: (probability: number) => sampleFraction() < probability,
    shuffleItems: <Item>(items: readonly Item[]): Item[] =>
      items
        .map(item => ({item, key: sampleFraction()}))
        .sort((a, b) => a.key - b.key)
        .map(({item}) => item),
  };
};
