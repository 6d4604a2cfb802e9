export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return createRange(Math.ceil(items.length / chunkSize)).map(index =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns the integers from 0 up to, but excluding, `length`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  convertValue: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, convertValue(value)]);
  return Object.fromEntries(entries);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns a copy of `items` in ascending order of the first key, then the second, and so on. */
export function sortBy<Item>(
  items: readonly Item[],
  ...keyGetters: ((item: Item) => string | number)[]
): Item[] {
  return [...items].sort((left, right) => {
    const getKey = keyGetters.find(getter => getter(left) !== getter(right));
    if (!getKey) {
      return 0;
    }
    return getKey(left) < getKey(right) ? -1 : 1;
  });
}

export function replaceItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index + 1)];
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

export function shuffleItems<Item>(items: readonly Item[]): Item[] {
  const entries = items.map(item => ({ item, sortKey: Math.random() }));
  return sortBy(entries, entry => entry.sortKey).map(entry => entry.item);
}
