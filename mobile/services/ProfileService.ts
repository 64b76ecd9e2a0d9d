import { queryOptions } from '@tanstack/react-query'
import type { AccountDeletionInput, Profile, ProfileUpdate } from '@teledial/domain'
import { setSessionToken } from '../stores/sessionStore'
import { apiClient } from './apiClient'
import { QUERY_KEYS, updateCachedData } from './queryClient'

export const profileQuery = queryOptions({
  queryKey: [...QUERY_KEYS.member, 'profile'],
  queryFn: async () => (await apiClient.get<Profile>('/me')).data,
})

/** Saves the fields in `update`. */
export const updateProfile = async (update: ProfileUpdate): Promise<void> => {
  const { data: profile } = await apiClient.patch<Profile>('/me', update)
  await updateCachedData(profileQuery.queryKey, () => profile)
}

/** Fetches everything stored about the member as indented JSON. */
export const fetchDataExport = async (): Promise<string> =>
  JSON.stringify((await apiClient.get('/me/export')).data, null, 2)

/** Deletes the account and signs out. */
export const deleteAccount = async (input: AccountDeletionInput): Promise<void> => {
  await apiClient.post('/me/deletion', input)
  setSessionToken(null)
}
