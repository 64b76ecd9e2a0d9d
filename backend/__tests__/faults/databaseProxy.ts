import { connect } from 'node:net'
import { context } from '../support/testServer'
import { registerCleanup } from './cleanup'
import { startTcpServer } from './tcpServer'

/** Starts a TCP proxy to the test database. Its `url` carries `connectionParameters`, which override the pool's. */
export const startDatabaseProxy = async (connectionParameters = {}) => {
  const url = new URL(context.config.DATABASE_URL)
  const databaseAddress = { host: url.hostname, port: Number(url.port || 5432), noDelay: true }
  let fault = null

  const server = await startTcpServer((clientSocket) => {
    const databaseSocket = connect(databaseAddress).on('error', () => clientSocket.destroy())
    registerCleanup(() => databaseSocket.destroy())
    databaseSocket.pipe(clientSocket)

    // As after a network partition, a stalled connection never forwards anything again, not even its closure.
    let isStalled = false
    clientSocket.on('close', () => isStalled || databaseSocket.destroy())
    clientSocket.on('data', (chunk) => {
      const faultType = fault && chunk.includes(fault.queryText) ? fault.type : null
      isStalled ||= faultType === 'stall'
      if (faultType === 'cut') {
        clientSocket.destroy()
      } else if (!isStalled) {
        databaseSocket.write(chunk)
      }
    })
  })

  url.host = server.host
  url.search = new URLSearchParams(connectionParameters).toString()
  return {
    url: url.href,
    /** Closes every connection, and each new one. */
    cutConnections: () => {
      fault = { type: 'cut', queryText: '' }
      server.destroySockets()
    },
    /** Closes each connection that sends `queryText`, before the database receives it. */
    cutAtQuery: (queryText) => (fault = { type: 'cut', queryText }),
    /** Stalls each connection that sends `queryText`, or anything if it is omitted. */
    stallAtQuery: (queryText = '') => (fault = { type: 'stall', queryText }),
    clearFault: () => (fault = null),
  }
}
