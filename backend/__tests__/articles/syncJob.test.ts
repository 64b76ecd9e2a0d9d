import { EventEmitter, once } from 'node:events'
import { startFakeClubSite } from '@teledial/dev-backend/clubSite'
import { createContext } from '../../src/context'
import { JOB_DEFINITIONS } from '../../src/jobs/jobDefinitions'
import { startServer } from '../../src/server'
import { context, logMessages } from '../support/testServer'
import { buildArticle, buildSiteConfig, listImportedIds } from './clubSiteSync'

describe('the syncArticles job', () => {
  it('is scheduled hourly', () => {
    expect(JOB_DEFINITIONS.syncArticles.schedule).toMatch(/^\d+ \* \* \* \*$/)
  })

  it('does nothing when no club site is configured', async () => {
    await JOB_DEFINITIONS.syncArticles.runJob(context, {})

    expect(logMessages).toEqual([])
  })

  it('runs when the server starts', async () => {
    const siteEvents = new EventEmitter()
    const site = await startFakeClubSite({
      articles: [buildArticle()],
      interceptRequest: (_req, _res, next) => {
        siteEvents.emit('request')
        next()
      },
    })
    const serverContext = createContext({ ...buildSiteConfig('joomla', site), PORT: 0 }, context.logger)

    const [server] = await Promise.all([startServer(serverContext), once(siteEvents, 'request')])
    // Stopping the server waits for the running job.
    await server.stop().finally(site.stop)

    expect(await listImportedIds()).toEqual([1])
  })
})
