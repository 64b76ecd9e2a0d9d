const MAX_VALUE_BYTES = 2 * 1024 * 1024
export const MAX_TOTAL_BYTES = 6 * 1024 * 1024

const countBytes = (entries: Map<string, string>) =>
  [...entries].reduce((total, [key, value]) => total + Buffer.byteLength(key) + Buffer.byteLength(value), 0)

/** Creates an AsyncStorage over `entries` that, like Android's, cannot read a value over 2 MB or hold over 6 MB. */
export const createFakeAsyncStorage = (entries = new Map<string, string>()) => ({
  getAllKeys: async () => [...entries.keys()],
  getItem: async (key) => {
    const value = entries.get(key) ?? null
    if (value !== null && Buffer.byteLength(value) > MAX_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key=${key}`)
    }
    return value
  },
  setItem: async (key, value) => {
    if (countBytes(new Map(entries).set(key, value)) > MAX_TOTAL_BYTES) {
      throw new Error(`database or disk is full (code 13 SQLITE_FULL): key=${key}`)
    }
    entries.set(key, value)
  },
  removeItem: async (key) => void entries.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  clear: async () => entries.clear(),
})
