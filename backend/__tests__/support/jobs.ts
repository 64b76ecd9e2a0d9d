import { runOnce } from 'graphile-worker'
import { createTaskList } from '../../src/jobs/jobRunner'
import { createWorkerLogger } from '../../src/utils/jobQueue'
import { context } from './testServer'

/** Runs the job `name` once, as its schedule would. `overrides` replaces parts of the context. */
export const runJob = (name, overrides = {}) => createTaskList({ ...context, ...overrides })[name]({})

/** Runs every queued job that is due. */
export const runQueuedJobs = () =>
  runOnce({
    pgPool: context.db.$client,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList: createTaskList(context),
  })
