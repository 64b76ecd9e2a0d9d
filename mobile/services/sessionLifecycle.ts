import { Image } from 'expo-image'
import type { TokenStorage } from '../gateways/tokenStorage'
import { translateText } from '../lang/i18n'
import { setSessionToken, useSessionStore } from '../stores/sessionStore'
import { ignoreError } from '../utils/errors'
import { showErrorToast } from '../utils/toasts'
import * as ProfileService from './ProfileService'
import { invalidatePublicCars, QUERY_KEYS, queryClient } from './queryClient'

const clearMemberData = (): void => {
  queryClient.removeQueries({ queryKey: QUERY_KEYS.member })
  // An owner can open a private car, so opened cars and their images are member data too.
  void queryClient.resetQueries({ queryKey: QUERY_KEYS.carDetail })
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]).catch(ignoreError)
}

/** Loads the stored token, and clears cached member data that has outlived its token. */
export const restoreSession = async (tokenStorage: TokenStorage): Promise<void> => {
  const token = await tokenStorage.loadToken()
  setSessionToken(token)
  if (!token && queryClient.getQueryData(ProfileService.profileQuery.queryKey)) {
    clearMemberData()
  }
}

/** Stores each new token, and clears the token and the member's data when a session ends. Returns the unsubscriber. */
export const persistSession = (tokenStorage: TokenStorage): (() => void) =>
  useSessionStore.subscribe(({ token }) => {
    const storageUpdate = token ? tokenStorage.saveToken(token) : tokenStorage.deleteToken()
    storageUpdate.catch(() => showErrorToast(translateText('errors.deviceStorage')))
    if (!token) {
      clearMemberData()
    }
    // Blocks make the public cars depend on who is signed in.
    invalidatePublicCars()
  })
