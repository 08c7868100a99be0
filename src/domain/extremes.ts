/** Returns the first item with the lowest value, or undefined when items is empty. */
export function findMinBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  let minItem: Item | undefined;
  let minValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minValue) {
      minItem = item;
      minValue = value;
    }
  }
  return minItem;
}

/** Returns the first item with the highest value, or undefined when items is empty. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  return findMinBy(items, (item) => -getValue(item));
}
