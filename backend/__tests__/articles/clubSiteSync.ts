import { startFakeClubSite } from '@teledial/dev-backend/clubSite'
import { eq } from 'drizzle-orm'
import { createArticleSource } from '../../src/gateways/articleSource'
import { articles } from '../../src/models/Article'
import { syncArticles } from '../../src/services/articleSyncService'
import { api, context, logMessages } from '../support/testServer'

// Importing this module also deletes the imported articles before each test.

export const SITE_TYPES = ['joomla', 'wordpress']

export const buildArticle = (fields = {}) => ({ id: 1, title: 'Title', bodyHtml: '<p>Body</p>', ...fields })

export const buildArticles = (count) => Array.from({ length: count }, (_, index) => buildArticle({ id: index + 1 }))

export const buildSiteConfig = (siteType, site) => ({
  ...context.config,
  CLUB_SITE_TYPE: siteType,
  CLUB_SITE_URL: site.url,
  CLUB_SITE_TOKEN: site.token,
})

/** Runs one sync from `site`, after which `logMessages` holds that sync's lines only. */
export const runSync = async (siteType, site, requestTimeoutMs?) => {
  logMessages.length = 0
  await syncArticles({
    ...context,
    articleSource: createArticleSource(buildSiteConfig(siteType, site), requestTimeoutMs),
  })
}

/** Starts a fake club site, runs one sync from it, stops it and returns it. */
export const syncFromFakeSite = async (siteType, { requestTimeoutMs, ...siteOptions } = {}) => {
  const site = await startFakeClubSite(siteOptions)
  await runSync(siteType, site, requestTimeoutMs).finally(site.stop)
  return site
}

export const listArticles = async (origin) =>
  (await api.get('/api/articles')).body.items.filter((article) => article.origin === origin)

export const listImportedIds = async () =>
  (await listArticles('clubSite')).map(({ id }) => Number(id)).sort((first, second) => first - second)

export const getArticle = async (articleId) => (await api.get(`/api/articles/${articleId}`)).body

/** Syncs a site that has one article, and returns the article as the API serves it, plus the site's URL. */
export const importArticle = async (siteType, fields, siteOptions = {}) => {
  const site = await syncFromFakeSite(siteType, { articles: [buildArticle(fields)], ...siteOptions })
  return { ...(await getArticle(1)), siteUrl: site.url }
}

beforeEach(() => context.db.delete(articles).where(eq(articles.origin, 'clubSite')).execute())
