const BATCH_SIZE = 500;

/** Splits `items` into batches that are small enough for one SQL statement. */
export function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    yield items.slice(index, index + BATCH_SIZE);
  }
}

export function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupItems<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}
