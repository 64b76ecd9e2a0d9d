import { and, getTableName, isNull, type SQL, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { AppContext } from '../context'
import { runTransaction } from './database'
import { describeError } from './errors'
import { NOW } from './sqlTime'

interface Delivery {
  deliveredAtColumn: PgColumn
  rowId: string
  /** What must still be true of the row, which can change while a job delivers for earlier rows. */
  condition?: SQL
}

/**
 * Calls `deliverMessage` and sets the row's `deliveredAtColumn` in one transaction, unless it is already set.
 * The row lock excludes other servers. A failure is logged and rolled back, so the job's next run retries it.
 */
export const deliverOnce = async (
  { db, logger }: AppContext,
  { deliveredAtColumn, rowId, condition }: Delivery,
  deliverMessage: () => Promise<void>,
): Promise<void> => {
  const { table, name } = deliveredAtColumn
  try {
    await runTransaction(db, async (tx) => {
      const { rowCount } = await tx
        .update(table)
        .set({ [name]: NOW })
        .where(and(sql`id = ${rowId}`, isNull(deliveredAtColumn), condition))
      if (rowCount === 1) {
        await deliverMessage()
      }
    })
  } catch (error) {
    logger.error(`Delivery failed: table=${getTableName(table)}, id=${rowId}, cause=${describeError(error)}`)
  }
}
