import type { ArticleSummary } from '@teledial/domain'
import * as cacheStorage from './cacheStorage'

const STORAGE_PREFIX = 'article:v1:'

// Android's AsyncStorage holds 6 MB in all, which the query cache and the viewings share.
const BUDGET_BYTES = 2_500_000

/** Resolves to null for an article that has been removed since it was listed. */
type BodyFetcher = (article: ArticleSummary) => Promise<string | null>

const getArticlePrefix = ({ id }: ArticleSummary): string => `${STORAGE_PREFIX}${id}:`

const getStorageKey = (article: ArticleSummary): string => getArticlePrefix(article) + article.bodyHash

/** Takes articles in the API's order, our own and then the newest, skipping any that no longer fit. */
const selectWithinBudget = (articles: ArticleSummary[]): ArticleSummary[] => {
  const selectedArticles: ArticleSummary[] = []
  let remainingBytes = BUDGET_BYTES
  for (const article of articles) {
    if (article.bodyByteCount <= remainingBytes) {
      selectedArticles.push(article)
      remainingBytes -= article.bodyByteCount
    }
  }
  return selectedArticles
}

/** Reads the stored body if it is the article's current version. */
export const readCurrentBody = (article: ArticleSummary): Promise<string | undefined> =>
  cacheStorage.readValue<string>(getStorageKey(article))

/** Reads whichever version of the article's body is stored. */
export const readAnyBody = async (article: ArticleSummary): Promise<string | undefined> => {
  const [key] = await cacheStorage.listKeys(getArticlePrefix(article))
  return key === undefined ? undefined : cacheStorage.readValue<string>(key)
}

/** Stores the bodies that fit the budget and removes the rest. An outdated body stays until its update arrives. */
export const storeBodies = async (articles: ArticleSummary[], fetchBody: BodyFetcher): Promise<void> => {
  const selectedArticles = selectWithinBudget(articles)
  const storedKeys = await cacheStorage.listKeys(STORAGE_PREFIX)
  const selectedPrefixes = selectedArticles.map(getArticlePrefix)
  await cacheStorage.removeValues(
    storedKeys.filter((key) => !selectedPrefixes.some((prefix) => key.startsWith(prefix))),
  )

  const missingArticles = selectedArticles.filter((article) => !storedKeys.includes(getStorageKey(article)))
  for (const article of missingArticles) {
    const body = await fetchBody(article)
    if (body !== null) {
      await cacheStorage.writeValue(getStorageKey(article), body)
      await cacheStorage.removeValues(storedKeys.filter((key) => key.startsWith(getArticlePrefix(article))))
    }
  }
}
