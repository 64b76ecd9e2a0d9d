import { type SQL, sql } from 'drizzle-orm'
import { Logger as WorkerLogger } from 'graphile-worker'
import type { Logger } from 'winston'
import type { QueryExecutor } from './database'
import { NOW } from './sqlTime'

/** The jobs that code enqueues; the others run only on their schedule. */
type QueuedJobName = 'syncArticles' | 'notifyNewListings' | 'mailNewReports' | 'deletePhotoFiles'

/** Adds a job to the queue. Inside a transaction, the job exists only if the transaction commits. */
export const enqueueJob = async (
  db: QueryExecutor,
  name: QueuedJobName,
  { payload = {}, runAt = NOW }: { payload?: object; runAt?: SQL } = {},
): Promise<void> => {
  await db.execute(sql`select from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}, run_at := ${runAt})`)
}

/** Adapts `logger` for graphile-worker, keeping only its warnings and errors. */
export const createWorkerLogger = (logger: Logger): WorkerLogger =>
  new WorkerLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      logger.log(level === 'error' ? 'error' : 'warn', message)
    }
  })
