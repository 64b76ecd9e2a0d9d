import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

export interface TokenStorage {
  /** Resolves to null when there is no readable token. */
  loadToken: () => Promise<string | null>
  saveToken: (token: string) => Promise<void>
  deleteToken: () => Promise<void>
}

const TOKEN_KEY = 'sessionToken'
// The iOS keychain survives an uninstall but AsyncStorage does not, so a token without this marker is stale.
const INSTALLATION_MARKER_KEY = 'hasSavedToken'
// The background task reads the token while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }

const deleteToken = (): Promise<void> => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS)

const loadInstallationToken = async (): Promise<string | null> => {
  if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await deleteToken()
    return null
  }
  return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS)
}

export const secureTokenStorage: TokenStorage = {
  // A read throws after an Android restore, which does not restore the decryption key.
  loadToken: () => loadInstallationToken().catch(() => null),
  saveToken: async (token) => {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS)
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true')
  },
  deleteToken,
}
