import { Agent } from 'node:http'
import { runSql, runWithWritesBlocked, waitUntilBlocked } from '../support/database'
import { createDraftListing } from '../support/factories'
import { waitUntil } from '../support/waitUntil'
import { runCleanup } from './cleanup'
import { publishListing } from './requests'
import { startServerProcess } from './servers'
import { startTcpServer } from './tcpServer'

/** Sends SIGTERM while `request`, which must write a listing, is in progress. */
const terminateDuringRequest = (server, request) =>
  runWithWritesBlocked('listings', async () => {
    const pendingResponse = Promise.resolve(request)
    await waitUntilBlocked(1)
    const pendingExitCode = server.stopWithSignal('SIGTERM')
    await server.waitForOutput(/Server stopping/)
    return { pendingResponse, pendingExitCode }
  })

/** Starts a server, and waits until its article sync has connected to a site that never responds. */
const startServerWithSlowSync = async () => {
  let hasSyncStarted = false
  const site = await startTcpServer(() => (hasSyncStarted = true))
  const server = await startServerProcess({ CLUB_SITE_TYPE: 'wordpress', CLUB_SITE_URL: `http://${site.host}` })
  await waitUntil(() => hasSyncStarted)
  return { server, site }
}

const listLockedJobs = () => runSql('select id from graphile_worker.jobs where locked_at is not null order by id')

afterEach(runCleanup)

describe('on SIGTERM, a server', () => {
  it('finishes the request in progress and exits with code 0', async () => {
    const [server, listing] = await Promise.all([startServerProcess(), createDraftListing()])

    const { pendingResponse, pendingExitCode } = await terminateDuringRequest(server, publishListing(server, listing))

    expect((await pendingResponse).status).toBe(200)
    expect(await pendingExitCode).toBe(0)
    expect(server.getOutput()).toContain('Server stopped')
  })

  it('tells a busy keep-alive connection to close', async () => {
    const [server, listing] = await Promise.all([startServerProcess(), createDraftListing()])
    const agent = new Agent({ keepAlive: true, maxSockets: 1 })
    const { pendingResponse } = await terminateDuringRequest(server, publishListing(server, listing).agent(agent))
    await pendingResponse

    const response = await server.api.get('/api/health').agent(agent)

    expect(response).toMatchObject({ status: 200, headers: { connection: 'close' } })
  })

  it('records the result of a job that ends during the shutdown', async () => {
    const originalJobs = await listLockedJobs()
    const { server, site } = await startServerWithSlowSync()
    const pendingExitCode = server.stopWithSignal('SIGTERM')
    await server.waitForOutput(/Server stopping/)

    site.destroySockets()
    await pendingExitCode

    expect(await listLockedJobs()).toEqual(originalJobs)
  })

  it('abandons a slow article sync at the shutdown timeout', async () => {
    const { server } = await startServerWithSlowSync()

    expect(await server.stopWithSignal('SIGTERM')).toBe(0)
    expect(server.getOutput()).toContain('Shutdown timed out')
  })
})
