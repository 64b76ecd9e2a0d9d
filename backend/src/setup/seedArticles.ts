import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { ARTICLE_CATEGORIES, type ArticleCategory } from '@teledial/domain'
import { articleCategoryMappings } from '../models/ArticleCategoryMapping'
import { DATA_DIRECTORY } from '../paths'
import { type ArticleRow, listModelIdentities, saveChangedArticles } from '../services/articleStorage'
import { extractText, sanitizeArticleHtml } from '../utils/articleHtml'
import { findRelatedModelIds, type ModelIdentity } from '../utils/articleModels'
import { type Database, runTransaction } from '../utils/database'

type OriginalArticle = Pick<ArticleRow, 'slug' | 'category' | 'title' | 'excerpt'>

const PUBLISHED_AT = new Date('2027-01-07T00:00:00Z')

/** The body of each is in data/articles/<slug>.html. */
const ORIGINAL_ARTICLES: OriginalArticle[] = [
  {
    slug: 'buyers-guide',
    category: 'buyersGuide',
    title: 'The 928 buyer’s guide',
    excerpt:
      'Which model to choose, the three faults that can finish a car, what to check at a viewing and how to pay safely.',
  },
  {
    slug: 'ownership-guide',
    category: 'ownership',
    title: 'Owning a 928 in the UK',
    excerpt:
      'What to service and when, where to start with a fault, and when your car qualifies for free tax and exemption from the MOT and ULEZ.',
  },
  {
    slug: 'model-history',
    category: 'history',
    title: 'The 928 story, 1977 to 1995',
    excerpt:
      'From the 4.5-litre Car of the Year to the 5.4-litre GTS: what changed, when, and how to tell the models apart.',
  },
]

const DEFAULT_SITE_CATEGORIES: Record<ArticleCategory, string[]> = {
  buyersGuide: ["Buyer's guide", "Buyer's guides", "Buyers' guide", 'Buyers guide', 'Buying guide', 'Buying'],
  ownership: ['Ownership', 'Maintenance', 'Servicing', 'Technical', 'Technical articles', 'How to', 'Restoration'],
  history: ['History', 'Model history', 'Models', 'Heritage'],
  other: [],
}

const loadArticleRow = async (article: OriginalArticle, models: ModelIdentity[]): Promise<ArticleRow> => {
  const bodyHtml = sanitizeArticleHtml(
    await readFile(path.join(DATA_DIRECTORY, 'articles', `${article.slug}.html`), 'utf8'),
  )
  const relatedModelIds =
    article.category === 'buyersGuide'
      ? models.map(({ id }) => id)
      : findRelatedModelIds(article.title, extractText(bodyHtml), models)
  return {
    ...article,
    id: article.slug,
    origin: 'teledial',
    bodyHtml,
    imageUrl: null,
    relatedModelIds,
    publishedAt: PUBLISHED_AT,
  }
}

/** Upserts our own articles, and loads the default category mappings if their table is empty. */
export const seedArticles = (db: Database): Promise<void> =>
  runTransaction(db, async (tx) => {
    const models = await listModelIdentities(tx)
    await saveChangedArticles(
      tx,
      await Promise.all(ORIGINAL_ARTICLES.map((article) => loadArticleRow(article, models))),
    )

    if ((await tx.$count(articleCategoryMappings)) === 0) {
      const mappings = ARTICLE_CATEGORIES.flatMap((category) =>
        DEFAULT_SITE_CATEGORIES[category].map((siteCategory) => ({ siteCategory, category })),
      )
      await tx.insert(articleCategoryMappings).values(mappings)
    }
  })
