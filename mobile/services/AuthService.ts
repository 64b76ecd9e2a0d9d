import type { CodeRequest, CodeVerification, Session } from '@teledial/domain'
import { setSessionToken, useSessionStore } from '../stores/sessionStore'
import { ignoreError } from '../utils/errors'
import { apiClient, buildAuthHeaders } from './apiClient'
import * as ProfileService from './ProfileService'
import { queryClient } from './queryClient'

/** Signs the app in with a session that the backend has issued. */
export const startSession = ({ token, profile }: Session): void => {
  queryClient.setQueryData(ProfileService.profileQuery.queryKey, profile)
  setSessionToken(token)
}

/** Asks the backend to mail a one-time code. */
export const requestCode = async (request: CodeRequest): Promise<void> => {
  await apiClient.post('/auth/codes', request)
}

/** Signs in with a mailed code. */
export const signInWithCode = async (verification: CodeVerification): Promise<void> =>
  startSession((await apiClient.post<Session>('/auth/sessions', verification)).data)

/** Signs out at once, also offline, and revokes the session if the backend can be reached. */
export const endSession = (): void => {
  const { token } = useSessionStore.getState()
  if (token) {
    setSessionToken(null)
    apiClient.delete('/auth/sessions/current', { headers: buildAuthHeaders(token) }).catch(ignoreError)
  }
}
