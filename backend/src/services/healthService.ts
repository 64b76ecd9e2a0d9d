import type { AppContext } from '../context'
import { HttpError } from '../utils/HttpError'

/** Throws a 503 error unless the database answers a query. */
export const assertDatabaseResponds = async ({ db }: AppContext): Promise<void> => {
  await db.execute('select 1').catch((error: unknown) => {
    throw new HttpError(503, 'SERVICE_UNAVAILABLE', { cause: error })
  })
}
