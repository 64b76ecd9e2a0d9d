import { and, eq, inArray, notInArray, type SQL } from 'drizzle-orm'
import type { AppContext } from '../context'
import type { ArticleSource, SourceEntry } from '../gateways/articleSource'
import { articles } from '../models/Article'
import { runTransaction } from '../utils/database'
import { describeError } from '../utils/errors'
import { convertEntries } from './articleConversion'
import { type ArticleRow, saveChangedArticles } from './articleStorage'

const listEntryIds = (entries: SourceEntry[], status: SourceEntry['status']): string[] =>
  entries.filter((entry) => entry.status === status).flatMap(({ id }) => id ?? [])

/** Builds the condition for stored articles that are no longer visible; a malformed entry keeps its stored copy. */
const buildRemovalCondition = (entries: SourceEntry[], rows: ArticleRow[]): SQL =>
  // An entry without an id could be any stored article, so absence from the list then proves nothing.
  entries.some(({ id }) => id === null)
    ? inArray(articles.id, listEntryIds(entries, 'hidden'))
    : notInArray(articles.id, [...rows.map(({ id }) => id), ...listEntryIds(entries, 'malformed')])

const importArticles = async ({ db, logger }: AppContext, source: ArticleSource): Promise<void> => {
  const entries = await source.fetchEntries()
  const rows = await convertEntries(db, entries, source.siteUrl)
  const parseErrors = entries
    .filter((entry) => entry.status === 'malformed')
    .map(({ id, cause }) => `id=${id}, ${cause}`)

  const isEveryEntryHidden = entries.length > 0 && entries.every(({ status }) => status === 'hidden')
  if (rows.length === 0 && !isEveryEntryHidden) {
    throw new Error(`the site returned no readable articles (${parseErrors[0] ?? `entryCount=${entries.length}`})`)
  }

  const { savedCount, deletedCount } = await runTransaction(db, async (tx) => {
    const { rowCount } = await tx
      .delete(articles)
      .where(and(eq(articles.origin, 'clubSite'), buildRemovalCondition(entries, rows)))
    return { deletedCount: rowCount, savedCount: await saveChangedArticles(tx, rows) }
  })

  for (const parseError of parseErrors) {
    logger.warn(`Article sync skipped a malformed article: ${parseError}`)
  }
  logger.info(
    `Article sync finished: articleCount=${rows.length}, savedCount=${savedCount}, deletedCount=${deletedCount}`,
  )
}

/** Replaces the stored club articles with those now visible on the club site; a failure changes nothing. */
export const syncArticles = async (context: AppContext): Promise<void> => {
  if (!context.articleSource) {
    return
  }
  // The error is not rethrown: the next scheduled sync is the retry, so an outage logs one line an hour.
  await importArticles(context, context.articleSource).catch((error: unknown) => {
    context.logger.error(`Article sync failed: ${describeError(error).replace(/\s+/g, ' ')}`)
  })
}
