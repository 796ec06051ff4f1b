/** Returns a getter that builds one value for each object, such as a statement for a database. */
export function memoizeByReference<Key extends object, Value>(
  buildValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? buildValue(key);
    values.set(key, value);
    return value;
  };
}
