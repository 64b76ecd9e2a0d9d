import type { Article, ArticleSummary } from '@teledial/domain'
import { desc, eq, getTableColumns } from 'drizzle-orm'
import type { AppContext } from '../context'
import { articles } from '../models/Article'
import { requireFirstRow } from '../utils/HttpError'

const { bodyHtml, fetchedAt, ...SUMMARY_COLUMNS } = getTableColumns(articles)

/** Lists the articles without their bodies: our own first, then the club's, each newest first. */
export const listArticles = async ({ db }: AppContext): Promise<ArticleSummary[]> => {
  const rows = await db
    .select(SUMMARY_COLUMNS)
    .from(articles)
    .orderBy(articles.origin, desc(articles.publishedAt), articles.category, articles.id)
  return rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() }))
}

/** Returns one article with its sanitized body. */
export const getArticle = async ({ db }: AppContext, articleId: string): Promise<Article> => {
  const row = requireFirstRow(
    await db
      .select({ ...SUMMARY_COLUMNS, bodyHtml })
      .from(articles)
      .where(eq(articles.id, articleId)),
  )
  return { ...row, publishedAt: row.publishedAt.toISOString() }
}
