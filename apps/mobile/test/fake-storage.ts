export function createMemoryStore() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => void entries.set(key, value),
    removeItem: (key) => void entries.delete(key),
    clear: () => entries.clear(),
  };
}

export function createFakeStorage() {
  const stores = new Map<string, ReturnType<typeof createMemoryStore>>();
  return {
    openStore(name) {
      if (!stores.has(name)) stores.set(name, createMemoryStore());
      return stores.get(name);
    },
    /** The values of all stores as one text. */
    readAllValues: () => [...stores.values()].flatMap((store) => [...store.entries.values()]).join('\n'),
  };
}
