import { readdir } from 'node:fs/promises'
import { listings } from '../../src/models/Listing'
import { RENDITION_NAMES } from '../../src/utils/renditions'
import { findRow, runSql, runWithWritesBlocked, waitUntilBlocked } from '../support/database'
import { createDraftListing, createMember, createSubscriber, runConcurrently } from '../support/factories'
import { runJob, runQueuedJobs } from '../support/jobs'
import { listPhotoFiles } from '../support/requests'
import { context } from '../support/testServer'
import { waitUntil } from '../support/waitUntil'
import { runCleanup } from './cleanup'
import { startDatabaseProxy } from './databaseProxy'
import { countNotifications, publishListing, uploadPhoto } from './requests'
import { startServerProcess } from './servers'

const listMediaFiles = () => readdir(context.config.MEDIA_DIRECTORY)

afterEach(runCleanup)

describe('a server killed during uploads and publishing', () => {
  const SELLER_COUNT = 16
  const PUBLICATION_COUNT_AT_KILL = 4
  const acknowledgedKeys = []
  const acknowledgedListingIds = []
  let subscriber

  const listUploads = () => runSql('select storage_key as "storageKey" from uploads')
  const listActiveListings = () => runSql("select id from listings where status = 'active'")

  beforeAll(async () => {
    subscriber = await createSubscriber()
    const [server, drafts] = await Promise.all([
      startServerProcess(),
      runConcurrently(SELLER_COUNT, createDraftListing),
    ])
    const sendUpload = async (member) => acknowledgedKeys.push((await uploadPhoto(server, member)).body.storageKey)

    // Each seller writes until a request fails because the server has gone.
    const runSeller = async (draft) => {
      await sendUpload(draft.owner)
      acknowledgedListingIds.push((await publishListing(server, draft)).body.id)
      if (acknowledgedListingIds.length === PUBLICATION_COUNT_AT_KILL) {
        await server.stopWithSignal('SIGKILL')
      }
      while (true) {
        await sendUpload(draft.owner)
      }
    }
    await Promise.allSettled(drafts.map(runSeller))
  })

  it('keeps every acknowledged upload', async () => {
    const storageKeys = (await listUploads()).map(({ storageKey }) => storageKey)

    expect(storageKeys).toEqual(expect.arrayContaining(acknowledgedKeys))
  })

  it('keeps every acknowledged publication', async () => {
    const activeIds = (await listActiveListings()).map(({ id }) => id)

    expect(activeIds.length).toBeGreaterThanOrEqual(PUBLICATION_COUNT_AT_KILL)
    expect(activeIds).toEqual(expect.arrayContaining(acknowledgedListingIds))
  })

  it('leaves no upload row without its files', async () => {
    const fileLists = await Promise.all((await listUploads()).map(listPhotoFiles))

    expect(new Set(fileLists.map((fileNames) => fileNames.length))).toEqual(new Set([RENDITION_NAMES.length]))
  })

  it('has each active listing announced once by the next scheduled job', async () => {
    await runJob('notifyNewListings')

    const counts = await Promise.all(
      (await listActiveListings()).map((listing) => countNotifications(subscriber, listing)),
    )
    expect(new Set(counts)).toEqual(new Set([1]))
  })
})

describe('a server killed between sending a notification and recording that it has', () => {
  it('does not cause a second notification', async () => {
    const [server, subscriber, listing] = await Promise.all([
      startServerProcess(),
      createSubscriber(),
      createDraftListing(),
    ])
    await runWithWritesBlocked('push_messages', async () => {
      await publishListing(server, listing).expect(200)
      await waitUntilBlocked(1)
      await server.stopWithSignal('SIGKILL')
    })
    // The database completes the blocked insert although its client has gone.
    await waitUntil(() => countNotifications(subscriber, listing))
    expect((await findRow(listings, listing.id)).announcedAt).toBeNull()

    await runJob('notifyNewListings')

    expect(await countNotifications(subscriber, listing)).toBe(1)
  })
})

describe('a server killed between writing a photo’s files and its row', () => {
  it('has the files deleted by a later job', async () => {
    const proxy = await startDatabaseProxy()
    const server = await startServerProcess({ DATABASE_URL: proxy.url })
    const originalFiles = await listMediaFiles()
    const listNewFiles = async () => (await listMediaFiles()).filter((fileName) => !originalFiles.includes(fileName))
    proxy.stallAtQuery('insert into "uploads"')
    const pendingUpload = Promise.allSettled([uploadPhoto(server, await createMember())])
    await waitUntil(async () => (await listNewFiles()).length > 0)
    await Promise.all([server.stopWithSignal('SIGKILL'), pendingUpload])

    await runSql('select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())')
    await runQueuedJobs()

    expect(await listNewFiles()).toEqual([])
  })
})
