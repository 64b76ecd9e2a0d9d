import { once } from 'node:events'
import { createServer } from 'node:net'
import { registerCleanup } from './cleanup'

/** Starts a TCP server on a free loopback port for the rest of the test. */
export const startTcpServer = async (handleConnection) => {
  const sockets = new Set()
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket)
    socket.on('error', () => socket.destroy())
    handleConnection(socket)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const destroySockets = () => sockets.forEach((socket) => socket.destroy())
  registerCleanup(() => {
    server.close()
    destroySockets()
  })
  return { host: `127.0.0.1:${server.address().port}`, destroySockets }
}
