import { once } from 'node:events'
import { mkdir } from 'node:fs/promises'
import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { setImmediate, setTimeout } from 'node:timers/promises'
import type { Express } from 'express'
import type { Runner } from 'graphile-worker'
import { createApp } from './app'
import type { AppContext } from './context'
import { startJobRunner } from './jobs/jobRunner'
import { prepareDatabase } from './setup/prepareDatabase'
import type { Database } from './utils/database'
import { closeHttpServer, createHttpServer } from './utils/httpServer'
import { enqueueJob } from './utils/jobQueue'

// Shorter than the ten seconds after which Docker sends SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 8000

export interface RunningServer {
  port: number
  /** Waits, up to the shutdown timeout, for the requests and jobs in progress, and closes the pool. Idempotent. */
  stop: () => Promise<void>
}

const closePool = async (db: Database): Promise<void> => {
  // The job runner stops before the pool has dequeued its last query, and end() discards queued queries.
  await setImmediate()
  await db.$client.end()
}

const stopServer = async ({ db, logger }: AppContext, httpServer: Server, jobRunner: Runner): Promise<void> => {
  logger.info('Server stopping')
  const release = Promise.all([closeHttpServer(httpServer), jobRunner.stop()]).then(() => closePool(db))
  const result = await Promise.race([release, setTimeout(SHUTDOWN_TIMEOUT_MS, 'timeout', { ref: false })])
  if (result === 'timeout') {
    httpServer.closeAllConnections()
    logger.warn(`Shutdown timed out with work in progress: timeoutMs=${SHUTDOWN_TIMEOUT_MS}`)
  } else {
    logger.info('Server stopped')
  }
}

/** Prepares the database, enqueues an article sync, serves `app` and runs the job queue. */
export const startServer = async (context: AppContext, app: Express = createApp(context)): Promise<RunningServer> => {
  const { config, db, logger } = context
  await mkdir(config.MEDIA_DIRECTORY, { recursive: true })
  await prepareDatabase(context)
  await enqueueJob(db, 'syncArticles')

  const httpServer = createHttpServer(app)
  await once(httpServer.listen(config.PORT, config.HOST), 'listening')
  const { port } = httpServer.address() as AddressInfo
  const jobRunner = await startJobRunner(context)
  logger.info(`Server listening: host=${config.HOST}, port=${port}`)

  let shutdown: Promise<void> | undefined
  return { port, stop: () => (shutdown ??= stopServer(context, httpServer, jobRunner)) }
}
