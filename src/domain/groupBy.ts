/** `Map.groupBy`, which Hermes lacks. Keys and elements keep the order of their first appearance. */
export function groupBy<Element, Key>(
  elements: readonly Element[],
  getKey: (element: Element) => Key,
): Map<Key, Element[]> {
  const groups = new Map<Key, Element[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) {
      group.push(element);
    } else {
      groups.set(key, [element]);
    }
  }
  return groups;
}
