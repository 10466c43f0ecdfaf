export type NonEmptyArray<Item> = [Item, ...Item[]];

/** `Map.groupBy`, which Hermes lacks. Keys and items keep their order. */
export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [item]);
    else group.push(item);
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
