export interface FakeCategory {
  /** Greater than 1, which is the id of Joomla's root category. */
  id: number
  title: string
  parentId?: number
  /** Absent for a public category. Only Joomla restricts categories. */
  restriction?: 'unpublished' | 'membersOnly'
}

export interface FakeArticle {
  id: number
  title: string
  bodyHtml: string
  /** Defaults to the first category. */
  categoryId?: number
  summary?: string
  /** Relative to the site's root. */
  imagePath?: string
  /** An ISO 8601 time. */
  publishedAt?: string
  /** Why a visitor cannot read the article. Each provider uses its nearest equivalent. */
  restriction?: 'unpublished' | 'future' | 'expired' | 'membersOnly' | 'passwordProtected'
  /** Replaces fields of the Joomla attributes or the WordPress post, for example with malformed values. */
  overrides?: Record<string, unknown>
}

export interface FakeContent {
  articles: FakeArticle[]
  categories: FakeCategory[]
}

const DEFAULT_PUBLISHED_AT = '2024-06-01T09:00:00Z'
const FUTURE_PUBLISHED_AT = '2999-01-01T09:00:00Z'

/** Formats an article's publication time in UTC with no zone marker, as both providers do. */
export const formatPublishedAt = ({ restriction, publishedAt = DEFAULT_PUBLISHED_AT }: FakeArticle): string =>
  new Date(restriction === 'future' ? FUTURE_PUBLISHED_AT : publishedAt).toISOString().replace(/\.\d+Z$/, '')

/** Derives a URL slug from a title. */
export const buildSlug = (title: string): string => (title.toLowerCase().match(/[a-z\d]+/g) ?? []).join('-')

/** Sorts by id, ascending only if `direction` is "asc". */
export const sortById = <Item extends { id: number }>(items: Item[], direction: unknown): Item[] =>
  items.toSorted((first, second) => (direction === 'asc' ? first.id - second.id : second.id - first.id))
