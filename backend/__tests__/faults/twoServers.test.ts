import { createTemporaryDatabase } from '@teledial/dev-backend/databases'
import { enqueueJob } from '../../src/utils/jobQueue'
import { runSql, runWithWritesBlocked, waitUntilBlocked } from '../support/database'
import { createCar, createMember, generateEmail, runConcurrently } from '../support/factories'
import { fetchItems, listSortedStatuses, readMailedCode, reportCar } from '../support/requests'
import { context, sentMail } from '../support/testServer'
import { waitUntil } from '../support/waitUntil'
import { registerCleanup, runCleanup } from './cleanup'
import { startServerProcess } from './servers'

const requestCode = ({ api }, email) => api.post('/api/auth/codes').send({ email })

describe('two servers started at once on an empty database', () => {
  let servers

  beforeAll(async () => {
    const database = await createTemporaryDatabase()
    registerCleanup(database.dropDatabase)
    servers = await runConcurrently(2, () => startServerProcess({ DATABASE_URL: database.url }))
  })

  afterAll(runCleanup)

  it('seed the catalogue once', async () => {
    const countRecords = (models) => models.flatMap((model) => model.performanceRecords).length

    const { body } = await servers[0].api.get('/api/models')

    expect(countRecords(body.items)).toBe(countRecords(await fetchItems('/api/models')))
  })

  it('share sign-in codes and sessions', async () => {
    const [firstServer, secondServer] = servers
    const email = generateEmail()
    await requestCode(firstServer, email).expect(204)
    const { body: session } = await secondServer.api.post('/api/auth/sessions').send({ email, code: readMailedCode() })

    const response = await firstServer.api.get('/api/me').auth(session.token, { type: 'bearer' })

    expect(response).toMatchObject({ status: 200, body: { email } })
  })

  it('share rate limits', async () => {
    const email = generateEmail()

    const responses = await Promise.all(servers.map((server) => runConcurrently(3, () => requestCode(server, email))))

    expect(listSortedStatuses(responses.flat())).toEqual([204, 204, 204, 204, 204, 429])
  })
})

describe('two servers that run the same job at once', () => {
  // Three on each server.
  const WORKER_COUNT = 6

  afterAll(runCleanup)

  it('send its e-mail once', async () => {
    await reportCar(await createMember(), await createCar()).expect(201)
    await runConcurrently(WORKER_COUNT, () => enqueueJob(context.db, 'mailNewReports'))

    await runWithWritesBlocked('reports', async () => {
      await runConcurrently(2, startServerProcess)
      await waitUntilBlocked(WORKER_COUNT)
    })
    const pendingJobsQuery = "select from graphile_worker.jobs where task_identifier = 'mailNewReports'"
    await waitUntil(async () => (await runSql(pendingJobsQuery)).length === 0)

    expect(sentMail).toHaveLength(1)
  })
})
