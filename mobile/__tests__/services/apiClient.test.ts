import { once } from 'node:events'
import { createServer } from 'node:http'
import { apiClient, buildAuthHeaders } from '../../services/apiClient'
import { useConnectionStore } from '../../stores/connectionStore'
import { setSessionToken, useSessionStore } from '../../stores/sessionStore'
import { isRetryableError } from '../../utils/errors'

jest.mock('../../utils/toasts', () => ({ showErrorToast: jest.fn() }))

const handleRequest = jest.fn()
const server = createServer(handleRequest)

const setResponse = (status, body) =>
  handleRequest.mockImplementation((_req, res) => res.writeHead(status, { connection: 'close' }).end(body))

const setRefusal = (status, fields = {}) =>
  setResponse(status, JSON.stringify({ code: 'SAMPLE_CODE', message: 'Sample message', ...fields }))

const catchRequestError = (config = {}) => apiClient.get('/me', config).catch((error) => error)

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  apiClient.defaults.baseURL = `http://127.0.0.1:${server.address().port}/api`
})

beforeEach(() => {
  setSessionToken('current-token')
  useConnectionStore.setState({ isApiReachable: true })
})

afterAll(() => once(server.close(), 'close'))

it('is configured to time out after 15 seconds', () => {
  expect(apiClient.defaults.timeout).toBe(15_000)
})

it('reports a timeout as a retryable error', async () => {
  handleRequest.mockImplementation(() => undefined)

  const error = await catchRequestError({ timeout: 1 })

  expect(error.message).toMatch(/took too long/)
  expect(isRetryableError(error)).toBe(true)
})

it.each([200, 401, 502])('treats an HTML page with status %d as an unreachable API', async (status) => {
  setResponse(status, '<h1>Sample proxy page</h1>')

  expect(await catchRequestError()).toMatchObject({ status: null, code: 'UNREACHABLE' })
  expect(useConnectionStore.getState().isApiReachable).toBe(false)
  expect(useSessionStore.getState().token).toBe('current-token')
})

it('passes on a refusal’s message and field errors', async () => {
  setRefusal(400, { fieldErrors: { year: 'Sample year message' } })

  expect(await catchRequestError()).toMatchObject({
    message: 'Sample message',
    fieldErrors: { year: 'Sample year message' },
  })
})

it.each([
  [409, false],
  [429, false],
  [503, true],
])('for status %d reports retryable as %s', async (status, isRetryable) => {
  setRefusal(status)

  expect(isRetryableError(await catchRequestError())).toBe(isRetryable)
})

it.each([
  [401, 'current-token', null],
  [401, 'earlier-token', 'current-token'],
  [403, 'current-token', 'current-token'],
])('after a %d for %s leaves the session token as %s', async (status, sentToken, expectedToken) => {
  setRefusal(status)

  await catchRequestError({ headers: buildAuthHeaders(sentToken) })

  expect(useSessionStore.getState().token).toBe(expectedToken)
})

it('keeps an absolute URL, and so the bearer token, under the API’s own address', () => {
  expect(apiClient.getUri({ url: 'https://other.example/' })).toBe(
    `${apiClient.defaults.baseURL}/https://other.example/`,
  )
})
