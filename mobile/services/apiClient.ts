import type { ErrorBody, ItemList } from '@teledial/domain'
import axios, { AxiosError } from 'axios'
import { API_URL, REQUEST_TIMEOUT_MS } from '../config/env.config'
import { translateText } from '../lang/i18n'
import { recordApiResponse, useConnectionStore } from '../stores/connectionStore'
import { setSessionToken, useSessionStore } from '../stores/sessionStore'
import { ApiError } from '../utils/errors'
import { showErrorToast } from '../utils/toasts'

/** Builds the request headers that authenticate with `token`. */
export const buildAuthHeaders = (token: string): { Authorization: string } => ({ Authorization: `Bearer ${token}` })

const endSessionIfRejected = ({ response, config }: AxiosError): void => {
  const { token } = useSessionStore.getState()
  // A late 401 for an earlier session's token must not end the current session.
  if (response?.status === 401 && token && config?.headers.Authorization === buildAuthHeaders(token).Authorization) {
    setSessionToken(null)
    showErrorToast(translateText('errors.sessionEnded'))
  }
}

const throwApiError = (error: AxiosError<ErrorBody | undefined>): never => {
  const { response } = error
  // A response without our error body came from a proxy in front of an unavailable backend.
  if (!response?.data?.code) {
    useConnectionStore.setState({ isApiReachable: false })
    const message = translateText(error.code === AxiosError.ETIMEDOUT ? 'errors.timeout' : 'errors.unreachable')
    throw new ApiError(null, { code: 'UNREACHABLE', message })
  }
  recordApiResponse()
  endSessionIfRejected(error)
  throw new ApiError(response.status, response.data)
}

export const apiClient = axios.create({
  baseURL: `${API_URL}/api`,
  allowAbsoluteUrls: false,
  timeout: REQUEST_TIMEOUT_MS,
  // A 200 that is not JSON, such as a proxy's maintenance page, must fail instead of replacing cached data.
  responseType: 'json',
  transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
})

apiClient.interceptors.request.use((config) => {
  const { token } = useSessionStore.getState()
  if (token && !config.headers.has('Authorization')) {
    config.headers.set(buildAuthHeaders(token))
  }
  return config
})

apiClient.interceptors.response.use((response) => {
  recordApiResponse()
  return response
}, throwApiError)

/** Fetches a `{ items }` resource and returns its items. */
export const fetchItems = async <Item>(path: string): Promise<Item[]> =>
  (await apiClient.get<ItemList<Item>>(path)).data.items
