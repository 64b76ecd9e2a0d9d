import { queryOptions } from '@tanstack/react-query'
import type { Passkey, Session } from '@teledial/domain'
import type { PasskeyGateway } from '../gateways/passkeyGateway'
import { apiClient, fetchItems } from './apiClient'
import * as AuthService from './AuthService'
import { QUERY_KEYS, updateCachedData } from './queryClient'

export const passkeysQuery = queryOptions({
  queryKey: [...QUERY_KEYS.member, 'passkeys'],
  queryFn: () => fetchItems<Passkey>('/me/passkeys'),
})

/** Creates and registers a passkey; resolves to false when the user cancels. */
export const addPasskey = async (gateway: PasskeyGateway): Promise<boolean> => {
  const credential = await gateway.createCredential((await apiClient.post<object>('/me/passkey-challenges')).data)
  if (!credential) {
    return false
  }
  const { data: passkey } = await apiClient.post<Passkey>('/me/passkeys', credential)
  await updateCachedData(passkeysQuery.queryKey, (passkeys) => [...passkeys, passkey])
  return true
}

/** Removes a passkey from the account. */
export const removePasskey = async (passkeyId: string): Promise<void> => {
  await apiClient.delete(`/me/passkeys/${passkeyId}`)
  await updateCachedData(passkeysQuery.queryKey, (passkeys) => passkeys.filter(({ id }) => id !== passkeyId))
}

/** Signs in with a passkey, unless the user cancels. */
export const signInWithPasskey = async (gateway: PasskeyGateway): Promise<void> => {
  const credential = await gateway.getCredential((await apiClient.post<object>('/auth/passkey-challenges')).data)
  if (credential) {
    AuthService.startSession((await apiClient.post<Session>('/auth/passkey-sessions', credential)).data)
  }
}
