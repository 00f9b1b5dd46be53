const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

/**
 * Map-backed storage. Set `failWrites` to make every write reject. Like AsyncStorage on Android, it stores
 * a value over 2 MB and then cannot read it.
 */
export function createMemoryStorage(entries = new Map()) {
  const storage = {
    entries,
    failWrites: false,
    async getItem(key) {
      const value = entries.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_VALUE_LIMIT_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    async setItem(key, value) {
      if (storage.failWrites) throw new Error('database or disk is full');
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    async getAllKeys() {
      return [...entries.keys()];
    },
  };
  return storage;
}
