export const ARTICLE_CATEGORIES = ['buyersGuide', 'ownership', 'history', 'other'] as const
export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number]

export const ARTICLE_ORIGINS = ['teledial', 'clubSite'] as const

export const BUYERS_GUIDE_ARTICLE_ID = 'buyers-guide'

export interface ArticleSummary {
  id: string
  origin: (typeof ARTICLE_ORIGINS)[number]
  title: string
  slug: string
  category: ArticleCategory
  excerpt: string
  imageUrl: string | null
  relatedModelIds: string[]
  /** Changes whenever the body does, so the app downloads only bodies that it lacks. */
  bodyHash: string
  bodyByteCount: number
  publishedAt: string
}

export interface Article extends ArticleSummary {
  bodyHtml: string
}
