import { getTableName, sql } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { AppContext } from '../context'
import { describeError } from './errors'
import { NOW } from './sqlTime'

/**
 * Calls `deliverMessage` and sets the row's `deliveredAtColumn` in one transaction, unless it is already set.
 * The row lock excludes other servers. A failure is logged and rolled back, so the job's next run retries it.
 */
export const deliverOnce = async (
  { db, logger }: AppContext,
  deliveredAtColumn: PgColumn,
  rowId: string,
  deliverMessage: () => Promise<void>,
): Promise<void> => {
  const { table, name } = deliveredAtColumn
  try {
    await db.transaction(async (tx) => {
      const { rowCount } = await tx
        .update(table)
        .set({ [name]: NOW })
        .where(sql`id = ${rowId} and ${deliveredAtColumn} is null`)
      if (rowCount === 1) {
        await deliverMessage()
      }
    })
  } catch (error) {
    logger.error(`Delivery failed: table=${getTableName(table)}, id=${rowId}, cause=${describeError(error)}`)
  }
}
