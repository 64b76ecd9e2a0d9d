import { setImmediate } from 'node:timers/promises'
import type { ArticleCategory } from '@teledial/domain'
import type { SourceEntry } from '../gateways/articleSource'
import { articleCategoryMappings } from '../models/ArticleCategoryMapping'
import { extractText, resolveImageUrl, sanitizeArticleHtml } from '../utils/articleHtml'
import { findRelatedModelIds } from '../utils/articleModels'
import type { Database } from '../utils/database'
import { type ArticleRow, listModelIdentities } from './articleStorage'

const MAX_EXCERPT_LENGTH = 200
const PARAGRAPH_RUN_PATTERN = /(<p>.*?<\/p>\s*){1,3}/s
const LAST_WORD_PATTERN = /[.,:;]? \S*$/

type CategoriesByTitle = Map<string, ArticleCategory>

const normalizeCategoryTitle = (title: string): string => title.trim().toLowerCase().replace(/[‘’]/g, "'")

const loadCategoryMappings = async (db: Database): Promise<CategoriesByTitle> => {
  const mappings = await db.select().from(articleCategoryMappings).orderBy(articleCategoryMappings.siteCategory)
  return new Map(mappings.map(({ siteCategory, category }) => [normalizeCategoryTitle(siteCategory), category]))
}

const findCategory = (categoryTitles: string[], categoriesByTitle: CategoriesByTitle): ArticleCategory =>
  categoryTitles.map((title) => categoriesByTitle.get(normalizeCategoryTitle(title))).find(Boolean) ?? 'other'

const extractOpeningText = (bodyHtml: string): string => extractText(PARAGRAPH_RUN_PATTERN.exec(bodyHtml)?.[0] ?? '')

const truncateExcerpt = (text: string): string => {
  const prefix = [...text].slice(0, MAX_EXCERPT_LENGTH).join('')
  return prefix === text ? text : `${prefix.replace(LAST_WORD_PATTERN, '')}…`
}

/** Converts the visible `entries` to sanitized rows, omitting those whose body has neither text nor an image. */
export const convertEntries = async (db: Database, entries: SourceEntry[], siteUrl: string): Promise<ArticleRow[]> => {
  const models = await listModelIdentities(db)
  const categoriesByTitle = await loadCategoryMappings(db)

  // Keyed by id, because an article can appear on two pages if the list changes between requests.
  const rowsById = new Map<string, ArticleRow>()
  for (const { id, article } of entries.filter((entry) => entry.status === 'visible')) {
    // Sanitizing is synchronous, so yield to pending API requests between articles.
    await setImmediate()
    const bodyHtml = sanitizeArticleHtml(article.bodyHtml, siteUrl)
    const bodyText = extractText(bodyHtml)
    if (bodyText || bodyHtml.includes('<img')) {
      rowsById.set(id, {
        id,
        origin: 'clubSite',
        title: article.title,
        slug: article.slug,
        category: findCategory(article.categoryTitles, categoriesByTitle),
        excerpt: truncateExcerpt(article.summary || extractOpeningText(bodyHtml) || bodyText),
        bodyHtml,
        imageUrl: resolveImageUrl(article.imageUrl, siteUrl),
        relatedModelIds: findRelatedModelIds(article.title, bodyText, models),
        publishedAt: article.publishedAt,
      })
    }
  }
  return [...rowsById.values()]
}
