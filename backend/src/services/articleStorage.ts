import { isDeepStrictEqual } from 'node:util'
import { getTableColumns, inArray } from 'drizzle-orm'
import { articles } from '../models/Article'
import { models } from '../models/Model'
import type { ModelIdentity } from '../utils/articleModels'
import type { QueryExecutor } from '../utils/database'
import { NOW } from '../utils/sqlTime'

const { bodyHash, bodyByteCount, fetchedAt, ...CONTENT_COLUMNS } = getTableColumns(articles)

export type ArticleRow = Pick<typeof articles.$inferSelect, keyof typeof CONTENT_COLUMNS>

/** Lists the models that an article can relate to, in catalogue order. */
export const listModelIdentities = (db: QueryExecutor): Promise<ModelIdentity[]> =>
  db.select({ id: models.id, slug: models.slug, name: models.name }).from(models).orderBy(models.sortOrder, models.id)

/** Upserts those of `rows` that differ from their stored copy, and returns their count. */
export const saveChangedArticles = async (db: QueryExecutor, rows: ArticleRow[]): Promise<number> => {
  const ids = rows.map(({ id }) => id)
  const storedRows = await db.select(CONTENT_COLUMNS).from(articles).where(inArray(articles.id, ids))
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]))

  const changedRows = rows.filter((row) => !isDeepStrictEqual(row, storedRowsById.get(row.id)))
  for (const row of changedRows) {
    await db
      .insert(articles)
      .values(row)
      .onConflictDoUpdate({ target: articles.id, set: { ...row, fetchedAt: NOW } })
  }
  return changedRows.length
}
