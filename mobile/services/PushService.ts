import type { ItemList, StoredPushMessage } from '@teledial/domain'
import { Platform } from 'react-native'
import { apiClient, buildAuthHeaders } from './apiClient'

/** Registers this device's push token for the current session. */
export const registerPushToken = async (token: string): Promise<void> => {
  await apiClient.put('/me/push-token', { token, platform: Platform.OS })
}

/** Fetches the messages that the device of `sessionToken` has not acknowledged. */
export const fetchPendingMessages = async (sessionToken: string): Promise<StoredPushMessage[]> => {
  const headers = buildAuthHeaders(sessionToken)
  return (await apiClient.get<ItemList<StoredPushMessage>>('/me/push-messages', { headers })).data.items
}

/** Tells the backend that the device has shown a message. */
export const acknowledgeMessage = async (sessionToken: string, messageId: string): Promise<void> => {
  await apiClient.delete(`/me/push-messages/${messageId}`, { headers: buildAuthHeaders(sessionToken) })
}
