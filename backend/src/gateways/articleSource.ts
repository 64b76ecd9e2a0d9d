import type { Config } from '../config/env.config'
import { createClubSiteClient } from './clubSiteClient'
import { createJoomlaArticleSource } from './joomlaArticleSource'
import { createWordPressArticleSource } from './wordpressArticleSource'

const REQUEST_TIMEOUT_MS = 30_000

export interface SourceArticle {
  title: string
  slug: string
  /** The site's own plain-text summary, or an empty string. */
  summary: string
  /** Free of plugin tags, but not sanitized. Its URLs, like `imageUrl`, may be relative. */
  bodyHtml: string
  imageUrl: string | undefined
  /** The titles of the article's categories, each followed by those of its ancestors. */
  categoryTitles: string[]
  publishedAt: Date
}

/** One item of the site's article list. It is hidden if a visitor to the site could not read it. */
export type SourceEntry =
  | { status: 'visible'; id: string; article: SourceArticle }
  | { status: 'hidden'; id: string }
  | { status: 'malformed'; id: string | null; cause: string }

export interface ArticleSource {
  /** The site's root with a trailing slash, which is the base of its relative URLs. */
  siteUrl: string
  /** Fetches every page of the article list; rejects if any page fails. */
  fetchEntries: () => Promise<SourceEntry[]>
}

/** Creates the source for the club site in `config`, or returns null when none is configured. */
export const createArticleSource = (
  config: Config,
  requestTimeoutMs: number = REQUEST_TIMEOUT_MS,
): ArticleSource | null => {
  if (!config.CLUB_SITE_TYPE || !config.CLUB_SITE_URL) {
    return null
  }
  const client = createClubSiteClient(config.CLUB_SITE_URL, requestTimeoutMs)
  return config.CLUB_SITE_TYPE === 'joomla'
    ? createJoomlaArticleSource(client, config.CLUB_SITE_TOKEN ?? '')
    : createWordPressArticleSource(client)
}
