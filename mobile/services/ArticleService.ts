import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import type { Article, ArticleSummary } from '@teledial/domain'
import createLimiter from 'p-limit'
import { ignoreNotFound } from '../utils/errors'
import { apiClient, fetchItems } from './apiClient'
import * as articleBodyCache from './cache/articleBodyCache'
import { QUERY_KEYS } from './queryClient'

const REFRESH_INTERVAL_MS = 6 * 60 * 60_000

const runExclusively = createLimiter(1)

const fetchBody = async ({ id }: ArticleSummary): Promise<string> =>
  (await apiClient.get<Article>(`/articles/${id}`)).data.bodyHtml

const loadBody = async (article: ArticleSummary): Promise<string> => {
  try {
    return (await articleBodyCache.readCurrentBody(article)) ?? (await fetchBody(article))
  } catch (error) {
    const outdatedBody = await articleBodyCache.readAnyBody(article)
    if (outdatedBody === undefined) {
      throw error
    }
    return outdatedBody
  }
}

export const articlesQuery = queryOptions({
  queryKey: ['articles'],
  queryFn: () => fetchItems<ArticleSummary>('/articles'),
  staleTime: REFRESH_INTERVAL_MS,
})

/** Builds the query for an article's HTML, which prefers the copy on the device. */
export const buildBodyQuery = (article: ArticleSummary): UseQueryOptions<string> => ({
  queryKey: [...QUERY_KEYS.articleBody, article.id],
  queryFn: () => loadBody(article),
  staleTime: 0,
})

/** Downloads the article bodies that the device lacks, for offline reading. */
export const prefetchBodies = (articles: ArticleSummary[]): Promise<void> =>
  runExclusively(articleBodyCache.storeBodies, articles, (article) => fetchBody(article).catch(ignoreNotFound))
