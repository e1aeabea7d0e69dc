export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const existingValue = map.get(key);
  if (existingValue !== undefined) return existingValue;
  const value = createValue();
  map.set(key, value);
  return value;
}
