import type { Executor } from './client.ts';

/** Returns a getter that builds its value, such as a prepared statement, once for each database. */
export function createOncePerDatabase<Value>(
  buildValue: (database: Executor) => Value,
): (database: Executor) => Value {
  const values = new WeakMap<Executor, Value>();
  return (database) => {
    const value = values.get(database) ?? buildValue(database);
    values.set(database, value);
    return value;
  };
}
