import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import express, { type RequestHandler } from 'express'
import type { FakeContent } from './content'
import imageRouter from './imageRouter'
import { createJoomlaRouter } from './joomlaRouter'
import { SAMPLE_ARTICLES, SAMPLE_CATEGORIES } from './sampleContent'
import { createWordPressRouter } from './wordpressRouter'

interface FakeClubSiteOptions extends Partial<FakeContent> {
  host?: string
  port?: number
  /** The origin at which clients reach the site, if it is not `http://<host>:<port>`. */
  publicUrl?: string
  /** Runs before every route, so that a test can inject a fault. */
  interceptRequest?: RequestHandler
}

export interface FakeClubSite {
  /** The value for CLUB_SITE_URL. */
  url: string
  /** The value for CLUB_SITE_TOKEN. */
  token: string
  stop: () => Promise<void>
}

/** Starts a site that serves the same content through both the Joomla and the WordPress API. */
export const startFakeClubSite = async ({
  articles = SAMPLE_ARTICLES,
  categories = SAMPLE_CATEGORIES,
  host = '127.0.0.1',
  port = 0,
  publicUrl,
  interceptRequest = (_req, _res, next) => next(),
}: FakeClubSiteOptions = {}): Promise<FakeClubSite> => {
  const token = randomBytes(24).toString('base64')
  const content = { categories, articles: articles.map((article) => ({ categoryId: categories[0]?.id, ...article })) }

  const app = express()
  app.use(interceptRequest)
  app.use('/api/index.php/v1', createJoomlaRouter(content, token))
  app.use(createWordPressRouter(content), imageRouter)
  app.get('/pages/:slug', (_req, res) => res.send('<h1>Sample page</h1><p>This page is on the fake club site.</p>'))

  const httpServer = createServer(app)
  await once(httpServer.listen(port, host), 'listening')
  const url = publicUrl ?? `http://${host}:${(httpServer.address() as AddressInfo).port}`
  app.locals.siteUrl = url

  const stopSite = async (): Promise<void> => {
    httpServer.close().closeAllConnections()
    await once(httpServer, 'close')
  }
  return { url, token, stop: stopSite }
}
