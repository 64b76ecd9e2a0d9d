import { type CronItem, parseCronItems, run, type Runner, type Task, type TaskList } from 'graphile-worker'
import type { AppContext } from '../context'
import { describeError, isDatabaseUnavailable } from '../utils/errors'
import { createWorkerLogger } from '../utils/jobQueue'
import { JOB_DEFINITIONS } from './jobDefinitions'

const JOB_CONCURRENCY = 3

const listCronItems = (): CronItem[] =>
  Object.entries(JOB_DEFINITIONS).flatMap(([task, { schedule }]) =>
    schedule ? [{ task, match: schedule, options: { maxAttempts: 5 } }] : [],
  )

/** Binds every job to `context` in the form that graphile-worker runs. */
export const createTaskList = (context: AppContext): TaskList =>
  Object.fromEntries(
    Object.entries(JOB_DEFINITIONS).map(([name, { runJob }]): [string, Task] => [
      name,
      (payload) =>
        runJob(context, payload).catch((error: unknown) => {
          // The queue logs and stores the error's message, which must not contain bound query values.
          throw new Error(describeError(error))
        }),
    ]),
  )

/**
 * graphile-worker does not await the query that records a job's result, so its failure would end the process.
 * The job stays locked, and the next scheduled run does its work.
 */
const handleUnawaitedQueryError = ({ logger }: AppContext, error: unknown): void => {
  if (!isDatabaseUnavailable(error)) {
    throw error
  }
  logger.error(`Job result was not recorded: ${describeError(error)}`)
}

/** Starts running queued and scheduled jobs. Servers that share a database share the queue. */
export const startJobRunner = (context: AppContext): Promise<Runner> => {
  process.on('unhandledRejection', (error) => handleUnawaitedQueryError(context, error))
  return run({
    pgPool: context.db.$client,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(listCronItems()),
  })
}
