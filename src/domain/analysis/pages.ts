export interface Page<Item> {
  items: Item[];
  /** The index of the first of items in the whole list. */
  startIndex: number;
  previousPageItems: Item[];
  nextPageItems: Item[];
  /** The item count of the longest page. */
  capacity: number;
}

/**
 * Divides items evenly into the fewest pages of at most maxPageSize, and returns the page that
 * contains items[itemIndex].
 */
export function findPage<Item>(
  items: readonly Item[],
  itemIndex: number,
  maxPageSize: number,
): Page<Item> {
  const pageCount = Math.ceil(items.length / maxPageSize);
  const getStartIndex = (pageIndex: number) =>
    Math.max(0, Math.ceil((pageIndex * items.length) / pageCount));
  const getItems = (pageIndex: number) =>
    items.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1));
  const pageIndex = Math.floor((itemIndex * pageCount) / items.length);
  return {
    items: getItems(pageIndex),
    startIndex: getStartIndex(pageIndex),
    previousPageItems: getItems(pageIndex - 1),
    nextPageItems: getItems(pageIndex + 1),
    capacity: getStartIndex(1),
  };
}
