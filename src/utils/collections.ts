/** Like `Map.groupBy`, which Hermes lacks. Each group keeps the order of `items`. */
export function groupItems<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

/** Appends `item`, or removes it if `items` has it. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** `getKey` must return a different key for each item. */
export function indexItems<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item> {
  const index = new Map<Key, Item>();
  items.forEach((item) => index.set(getKey(item), item));
  return index;
}
