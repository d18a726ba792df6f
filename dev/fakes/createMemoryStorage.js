/** AsyncStorage's API in memory, with Android's limits and injectable faults. */

/** SQLite on Android stores a larger row, but cannot read it back. */
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/**
 * `values` is the stored Map, which another instance can share. Tests may set `capacity` (the total
 * length of all values), and the hooks `beforeRead()` and `beforeWrite(key, value)`, which can throw
 * or wait. `value` is null for a removal.
 */
export default function createMemoryStorage(values = new Map()) {
  function getUsedLength() {
    return [...values.values()].reduce((length, value) => length + value.length, 0);
  }

  const storage = {
    values,
    capacity: Infinity,
    beforeRead: null,
    beforeWrite: null,
    getUsedLength,

    async getItem(key) {
      await storage.beforeRead?.();
      const value = values.get(key) ?? null;
      if (value?.length > MAX_READABLE_LENGTH) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },

    async setItem(key, value) {
      await storage.beforeWrite?.(key, value);
      const addedLength = value.length - (values.get(key)?.length ?? 0);
      if (storage.capacity !== Infinity && getUsedLength() + addedLength > storage.capacity) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      values.set(key, value);
    },

    async removeItem(key) {
      await storage.beforeWrite?.(key, null);
      values.delete(key);
    },

    async getAllKeys() {
      await storage.beforeRead?.();
      return [...values.keys()];
    },

    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),

    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
  return storage;
}
