const ROWS_PER_STATEMENT = 500;

export function* splitIntoBatches<Item>(
  items: Item[],
  batchSize = ROWS_PER_STATEMENT,
): Generator<Item[]> {
  for (let index = 0; index < items.length; index += batchSize) {
    yield items.slice(index, index + batchSize);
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

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
