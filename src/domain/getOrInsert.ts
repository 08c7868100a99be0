/** Returns the value of key in map. When key has none, it first stores the result of createValue. */
export function getOrInsert<Key, Value extends object | string>(
  map: Map<Key, Value>,
  key: Key,
  createValue: (key: Key) => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue(key);
    map.set(key, value);
  }
  return value;
}
