const MAX_ENTRY_COUNT = 10_000;

/** Caches the results of the pure function `compute`. A full cache is emptied. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size === MAX_ENTRY_COUNT) cache.clear();
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
