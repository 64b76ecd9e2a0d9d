import { once } from 'node:events'
import { createServer, request } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { backendUrl } from './backend'

// An HTTP proxy between the app and the backend, which injects faults.
// Each fault takes a pattern for request lines such as "GET /api/models", and by default matches all.

let fault

const sendToBackend = async (req) => {
  const body = await buffer(req)
  const backendRequest = request(backendUrl + req.url, { method: req.method, headers: req.headers, agent: false })
  const [response] = await once(backendRequest.end(body), 'response')
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) }
}

const forwardRequest = async (req, res) => {
  const { status, headers, body } = await sendToBackend(req)
  res.writeHead(status, { ...headers, connection: 'close' }).end(body)
}

const proxyServer = createServer((req, res) => {
  const requestLine = `${req.method} ${req.url}`
  const handleRequest = fault?.pattern.test(requestLine) ? fault.handleRequest : forwardRequest
  handleRequest(req, res).catch(() => res.destroy())
})

/** Starts the proxy and returns its origin. */
export const startProxy = async () => {
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening')
  return `http://127.0.0.1:${proxyServer.address().port}`
}

export const closeConnections = () => proxyServer.closeAllConnections()

export const stopProxy = async () => {
  proxyServer.close()
  closeConnections()
  await once(proxyServer, 'close')
}

const createFaultInjector =
  (handleRequest) =>
  (pattern = /./) => {
    fault = { pattern, handleRequest }
  }

/** Resets the connection of each matching request before the backend receives it. */
export const dropRequests = createFaultInjector(async (_req, res) => res.destroy())

/** Lets the backend handle a matching request, and then drops its response and every later request. */
export const dropResponse = createFaultInjector(async (req, res) => {
  await sendToBackend(req)
  dropRequests()
  res.destroy()
})

export const UNAVAILABLE_MESSAGE = 'Sample outage. Try again in a moment.'

/** Answers each matching request as the backend does when its mail server or photo storage is unavailable. */
export const refuseRequests = createFaultInjector(async (req, res) => {
  await buffer(req)
  res.writeHead(503).end(JSON.stringify({ code: 'SERVICE_UNAVAILABLE', message: UNAVAILABLE_MESSAGE }))
})

/** Leaves each matching request unanswered. */
export const stallRequests = createFaultInjector(async () => undefined)

export const clearFault = () => {
  fault = undefined
}
