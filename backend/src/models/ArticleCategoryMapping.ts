import { sql } from 'drizzle-orm'
import { check, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core'
import { articleCategoryEnum } from './Article'
import { isNotBlank } from './columns'

/** Maps the title of a category on the club site, in any letter case, to one of the app's categories. */
export const articleCategoryMappings = pgTable(
  'article_category_mappings',
  {
    siteCategory: text().primaryKey(),
    category: articleCategoryEnum().notNull(),
  },
  (table) => [
    uniqueIndex('article_category_mappings_site_category_unique').on(sql`lower(${table.siteCategory})`),
    check('article_category_mappings_site_category_not_blank', isNotBlank(table.siteCategory)),
  ],
)
