import { once } from 'node:events'
import { mkdir } from 'node:fs/promises'
import { createServer, type RequestListener, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { createApp } from './app'
import type { AppContext } from './context'
import { startJobRunner } from './jobs/jobRunner'
import { prepareDatabase } from './setup/prepareDatabase'
import { enqueueJob } from './utils/jobQueue'

const SHUTDOWN_TIMEOUT_MS = 8000

export interface RunningServer {
  port: number
  /** Finishes the requests and jobs in progress, then closes the database pool. Idempotent. */
  stop: () => Promise<void>
}

const closeHttpServer = async (httpServer: Server): Promise<void> => {
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS)
  await once(httpServer.close(), 'close')
  clearTimeout(timeout)
}

/** Prepares the database, enqueues an article sync, serves `app` and runs the job queue. */
export const startServer = async (
  context: AppContext,
  app: RequestListener = createApp(context),
): Promise<RunningServer> => {
  const { config, db, logger } = context
  await mkdir(config.MEDIA_DIRECTORY, { recursive: true })
  await prepareDatabase(context)
  await enqueueJob(db, 'syncArticles')

  const httpServer = createServer(app)
  await once(httpServer.listen(config.PORT, config.HOST), 'listening')
  const { port } = httpServer.address() as AddressInfo
  const jobRunner = await startJobRunner(context)
  logger.info(`Server listening: host=${config.HOST}, port=${port}`)

  const releaseResources = async (): Promise<void> => {
    await Promise.all([closeHttpServer(httpServer), jobRunner.stop()])
    await db.$client.end()
    logger.info('Server stopped')
  }
  let shutdown: Promise<void> | undefined
  return { port, stop: () => (shutdown ??= releaseResources()) }
}
