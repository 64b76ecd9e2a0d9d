import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'
import { secureTokenStorage } from '../../gateways/tokenStorage'

const mockKeychain = new Map()

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 0,
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}))

beforeEach(() => secureTokenStorage.saveToken('session-token'))

it('loads the saved token', async () => {
  expect(await secureTokenStorage.loadToken()).toBe('session-token')
})

it('loads null after the token is deleted', async () => {
  await secureTokenStorage.deleteToken()

  expect(await secureTokenStorage.loadToken()).toBeNull()
})

it('keeps the token readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'session-token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  })
})

it('keeps the token out of AsyncStorage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())

  expect(JSON.stringify(entries)).not.toContain('session-token')
})

it('discards a token that an earlier installation left in the keychain', async () => {
  await AsyncStorage.clear()

  expect(await secureTokenStorage.loadToken()).toBeNull()
  expect(mockKeychain.size).toBe(0)
})

it('loads null when the token cannot be decrypted', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'))

  expect(await secureTokenStorage.loadToken()).toBeNull()
})
