// What SQLite allows on an older Android phone.
function bound(keys) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
  return keys;
}

/** A KeyValueStore in memory. Set `full` to make every write fail. */
export function createMemoryStorage(initial = {}) {
  const entries = new Map(Object.entries(initial));
  return {
    entries,
    full: false,
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys =>
      Object.fromEntries(
        bound(keys).map(key => [key, entries.get(key) ?? null]),
      ),
    async setMany(texts) {
      if (this.full) {
        throw new Error('database or disk is full');
      }
      if (Object.values(texts).some(text => text.length > 2 ** 21)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      bound(Object.keys(texts)).forEach(key => entries.set(key, texts[key]));
    },
    removeMany: async keys => bound(keys).forEach(key => entries.delete(key)),
    clear: async () => entries.clear(),
  };
}
