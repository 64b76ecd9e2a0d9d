import type { Article, ArticleSummary } from '@teledial/domain'
import { desc, eq, getTableColumns, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { articles } from '../models/Article'
import { requireFirstRow } from '../utils/HttpError'
import { getPreparedQuery } from '../utils/preparedQueries'
import { aggregateAsJson } from '../utils/sqlJson'
import { formatAsIsoTime } from '../utils/sqlTime'

const { bodyHtml, fetchedAt, ...OTHER_COLUMNS } = getTableColumns(articles)
const SUMMARY_COLUMNS = { ...OTHER_COLUMNS, publishedAt: formatAsIsoTime(articles.publishedAt) }

/** Lists the articles without their bodies: our own first, then the club's, each newest first. */
export const listArticles = async ({ db }: AppContext): Promise<ArticleSummary[]> => {
  const query = getPreparedQuery(db, 'listArticles', () => {
    const order = sql`${articles.origin}, ${desc(articles.publishedAt)}, ${articles.category}, ${articles.id}`
    return db.select({ items: sql<ArticleSummary[]>`${aggregateAsJson(SUMMARY_COLUMNS, order)}` }).from(articles)
  })
  return requireFirstRow(await query.execute()).items
}

/** Returns one article with its sanitized body. */
export const getArticle = async ({ db }: AppContext, articleId: string): Promise<Article> => {
  const query = getPreparedQuery(db, 'getArticle', () =>
    db
      .select({ ...SUMMARY_COLUMNS, bodyHtml })
      .from(articles)
      .where(eq(articles.id, sql.placeholder('articleId'))),
  )
  return requireFirstRow(await query.execute({ articleId }))
}
