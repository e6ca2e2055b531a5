/** A KeyValueStore in memory. Set `full` to make every write fail. */
export function createMemoryStorage(initial = {}) {
  const entries = new Map(Object.entries(initial));
  return {
    entries,
    full: false,
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setMany(texts) {
      if (this.full) {
        throw new Error('database or disk is full');
      }
      Object.entries(texts).forEach(([key, text]) => entries.set(key, text));
    },
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    clear: async () => entries.clear(),
  };
}
