import { ignoreError } from '../utils/errors'
import { apiClient } from './apiClient'

/** Requests the health route so that the API client records whether the backend is reachable. */
export const probeApi = async (): Promise<void> => {
  await apiClient.get('/health').catch(ignoreError)
}
