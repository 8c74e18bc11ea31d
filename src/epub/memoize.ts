/** Caches the last `capacity` results of `load` by key. A rejection is not cached. */
export function memoize<Value, Key = void>(
  load: (key: Key) => Promise<Value>,
  capacity = Infinity,
): (key: Key) => Promise<Value> {
  const cache = new Map<Key, Promise<Value>>();
  return (key) => {
    const result =
      cache.get(key) ??
      load(key).catch((error: unknown) => {
        cache.delete(key);
        throw error;
      });
    // A Map iterates in insertion order, so its first key is the least recently used.
    cache.delete(key);
    cache.set(key, result);
    if (cache.size > capacity) cache.delete(cache.keys().next().value as Key);
    return result;
  };
}
