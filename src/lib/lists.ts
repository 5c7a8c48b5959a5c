/** For a list that is never empty, such as a booking's orders. */
export function getFirst<Item>([first]: Item[]): Item {
  if (first === undefined) throw new Error('getFirst expects a list with at least one item');
  return first;
}

export function listDistinct<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  return items.filter((item, index) => items.findIndex((other) => getKey(other) === getKey(item)) === index);
}
