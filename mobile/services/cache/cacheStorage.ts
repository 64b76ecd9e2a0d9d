import AsyncStorage from '@react-native-async-storage/async-storage'
import { ignoreError } from '../../utils/errors'

// Everything here can be fetched again, so no storage failure is allowed to fail a screen.

// Android cannot read back a value of over 2 MB, although it accepts the write.
const MAX_VALUE_BYTES = 1_500_000

/** Lists the stored keys that start with `prefix`. */
export const listKeys = async (prefix: string): Promise<string[]> => {
  const keys = await AsyncStorage.getAllKeys().catch(ignoreError)
  return keys?.filter((key) => key.startsWith(prefix)) ?? []
}

/** Reads a value; resolves to undefined when it is missing or unreadable. */
export const readValue = <Value>(key: string): Promise<Value | undefined> =>
  AsyncStorage.getItem(key)
    .then((json) => (json === null ? undefined : (JSON.parse(json) as Value)))
    .catch(ignoreError)

/** Writes a value as JSON unless it is too large to read back. */
export const writeValue = async (key: string, value: unknown): Promise<void> => {
  const json = JSON.stringify(value)
  if (new TextEncoder().encode(json).length <= MAX_VALUE_BYTES) {
    await AsyncStorage.setItem(key, json).catch(ignoreError)
  }
}

/** Removes the values stored under `keys`. */
export const removeValues = async (keys: string[]): Promise<void> => {
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys).catch(ignoreError)
  }
}
