export interface Random {
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number;
  hasChance: (probability: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
  /** Returns `count` distinct items, or all of them when there are fewer. */
  sample: <Item>(items: readonly Item[], count: number) => Item[];
}

/** The Mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  const getInteger = (min: number, max: number): number => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getInteger,
    hasChance: (probability) => getFraction() < probability,
    pick(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
    sample: (items, count) =>
      items
        .map((item) => ({ item, rank: getFraction() }))
        .sort((first, second) => first.rank - second.rank)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
