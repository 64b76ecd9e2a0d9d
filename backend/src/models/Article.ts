import { ARTICLE_CATEGORIES, ARTICLE_ORIGINS } from '@teledial/domain'
import { sql } from 'drizzle-orm'
import { integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { TIMESTAMP_OPTIONS } from './columns'

export const articleCategoryEnum = pgEnum('article_category', ARTICLE_CATEGORIES)
export const articleOriginEnum = pgEnum('article_origin', ARTICLE_ORIGINS)

export const articles = pgTable('articles', {
  /** The club site's id, or the slug of one of our own articles. */
  id: text().primaryKey(),
  origin: articleOriginEnum().notNull(),
  title: text().notNull(),
  slug: text().notNull(),
  category: articleCategoryEnum().notNull(),
  excerpt: text().notNull(),
  bodyHtml: text().notNull(),
  bodyHash: text()
    .notNull()
    .generatedAlwaysAs(sql`md5(body_html)`),
  bodyByteCount: integer()
    .notNull()
    .generatedAlwaysAs(sql`octet_length(body_html)`),
  imageUrl: text(),
  relatedModelIds: uuid().array().notNull().default([]),
  publishedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  fetchedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
})
