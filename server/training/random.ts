import seedrandom from 'seedrandom';

export type Random = ReturnType<typeof createRandom>;

export const createRandom = (seed: string) => {
  const next = seedrandom.alea(seed);
  const uniform = (min: number, max: number) => min + next() * (max - min);
  const integer = (min: number, max: number) =>
    Math.floor(uniform(min, max + 1));
  const pick = <Item>(items: readonly Item[]): Item => {
    const item = items[integer(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError('pick requires a non-empty array.');
    }
    return item;
  };
  return {
    uniform,
    /** Both bounds are inclusive. */
    integer,
    pick,
    logUniform: (min: number, max: number) =>
      Math.exp(uniform(Math.log(min), Math.log(max))),
    /** Triangular in ±`limit`. */
    jitter: (limit: number) => (next() - next()) * limit,
    chance: (probability: number) => next() < probability,
    shuffle: <Item>(items: readonly Item[]): Item[] =>
      items
        .map(item => ({item, key: next()}))
        .sort((a, b) => a.key - b.key)
        .map(({item}) => item),
  };
};
