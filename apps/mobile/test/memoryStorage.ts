import type { KeyValueStorage, SessionStorage } from '../src/native/storage';

export function createMemorySessionStorage(): SessionStorage {
  let storedValue: string | null = null;
  function storeValue(value: string | null) {
    storedValue = value;
    return Promise.resolve();
  }
  return {
    read: () => Promise.resolve(storedValue),
    write: storeValue,
    clear: () => storeValue(null),
  };
}

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getMany: (keys) =>
      Promise.resolve(Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]))),
    setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
      return Promise.resolve();
    },
    removeMany(keys) {
      keys.forEach((key) => values.delete(key));
      return Promise.resolve();
    },
  };
}
