import { listings } from '../../src/models/Listing'
import { findRow, runSql, runWithWritesBlocked } from '../support/database'
import { createDraftListing, runConcurrently } from '../support/factories'
import { postListingAction } from '../support/requests'
import { registerCleanup, runCleanup } from './cleanup'
import { startDatabaseProxy } from './databaseProxy'
import { publishListing } from './requests'
import { startSecondApp } from './servers'

const POOL_SIZE = 10
const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'SERVICE_UNAVAILABLE' } }

const startProxiedApp = async (connectionParameters = {}) => {
  const proxy = await startDatabaseProxy(connectionParameters)
  const server = await startSecondApp({ DATABASE_URL: proxy.url })
  // The pool would otherwise wait for its stalled connections before it ends.
  registerCleanup(proxy.cutConnections)
  return { proxy, server }
}

afterEach(runCleanup)

describe.each(['begin', 'update "listings"', 'commit'])('a transaction whose connection is cut at %s', (queryText) => {
  it('gives 503 and writes nothing', async () => {
    const { proxy, server } = await startProxiedApp()
    const listing = await createDraftListing()
    proxy.cutAtQuery(queryText)

    expect(await publishListing(server, listing)).toMatchObject(UNAVAILABLE_RESPONSE)
    expect((await findRow(listings, listing.id)).status).toBe('draft')
  })

  it('leaves no connection checked out of the pool', async () => {
    const { proxy, server } = await startProxiedApp()
    proxy.cutAtQuery(queryText)

    await publishListing(server, await createDraftListing())

    expect(server.pool.idleCount).toBe(server.pool.totalCount)
  })
})

describe('a database that stops answering without closing its connections', () => {
  it('gives 503 inside the app’s 15-second timeout, on open, new and queued connections', async () => {
    const { proxy, server } = await startProxiedApp()
    await server.api.get('/api/cars').expect(200)
    proxy.stallAtQuery()

    const responses = await runConcurrently(2 * POOL_SIZE, () => server.api.get('/api/cars').timeout(15_000))

    expect(responses).toMatchObject(Array(2 * POOL_SIZE).fill(UNAVAILABLE_RESPONSE))
  })

  it('does not get the next query on the connection of a stalled transaction', async () => {
    const { proxy, server } = await startProxiedApp({ query_timeout: 1000 })
    proxy.stallAtQuery('commit')
    await publishListing(server, await createDraftListing()).expect(503)

    expect((await server.api.get('/api/cars')).status).toBe(200)
  })

  it('releases the row locks of the stalled transaction', async () => {
    const { proxy, server } = await startProxiedApp({ idle_in_transaction_session_timeout: 500 })
    const listing = await createDraftListing()
    proxy.stallAtQuery('commit')
    await publishListing(server, listing).expect(503)

    expect((await postListingAction(listing, 'publish')).status).toBe(200)
  })
})

describe('a pooled connection', () => {
  it.each(['statement_timeout', 'idle_in_transaction_session_timeout'])('sets %s by default', async (name) => {
    expect(await runSql('select source from pg_settings where name = $1', [name])).toEqual([{ source: 'client' }])
  })
})

describe('a write that waits for a lock held in the console', () => {
  it('is cancelled in the database when the request gives 503', async () => {
    const { server } = await startProxiedApp({ statement_timeout: 500 })
    const listing = await createDraftListing()

    const waitingLocks = await runWithWritesBlocked('listings', async () => {
      await publishListing(server, listing).expect(503)
      return runSql("select from pg_locks where relation = 'listings'::regclass and not granted")
    })

    expect(waitingLocks).toEqual([])
  })
})
