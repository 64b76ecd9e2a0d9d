import { gzipSync } from 'node:zlib'
import { startFakeClubSite } from '@teledial/dev-backend/clubSite'
import { logMessages } from '../support/testServer'
import { buildArticle, buildArticles, listImportedIds, runSync, SITE_TYPES, syncFromFakeSite } from './clubSiteSync'

const STORED_ID = 999
const SHORT_TIMEOUT_MS = 200

const sendEndlessBody = (_req, res) => {
  const interval = setInterval(() => res.write(' '), 10)
  res.on('close', () => clearInterval(interval))
}

const sendOversizedBody = (_req, res) => res.set('Content-Encoding', 'gzip').send(gzipSync(Buffer.alloc(20_000_001)))

const sendEmptyPage = (pageCount) => (req, res) =>
  res
    .set('X-WP-TotalPages', pageCount)
    .json(req.query.rest_route ? [] : { data: [], meta: { 'total-pages': pageCount } })

const interceptThirdPage = (handleRequest) => ({
  articles: buildArticles(160),
  interceptRequest: (req, res, next) =>
    req.query.page === '3' || req.query['page[offset]'] === '100' ? handleRequest(req, res) : next(),
})

const FAILURES = [
  ['drops the connection', { interceptRequest: (req) => req.socket.destroy() }, 'ECONNRESET'],
  ['returns 503', { interceptRequest: (_req, res) => res.sendStatus(503) }, 'page=1, status=503'],
  ['never responds', { interceptRequest: () => {}, requestTimeoutMs: SHORT_TIMEOUT_MS }, 'timed out after 200 ms'],
  ['sends an endless body', { interceptRequest: sendEndlessBody, requestTimeoutMs: SHORT_TIMEOUT_MS }, 'timed out'],
  ['sends over 20 MB, compressed', { interceptRequest: sendOversizedBody }, 'size of 20000000 exceeded'],
  ['returns HTML', { interceptRequest: (_req, res) => res.send('<h1>Offline</h1>\n') }, 'contentType=text/html'],
  ['returns an empty body', { interceptRequest: (_req, res) => res.end() }, 'invalid response'],
  ['returns other JSON', { interceptRequest: (_req, res) => res.json({ errors: {} }) }, 'invalid response'],
  ['fails on page three', interceptThirdPage((_req, res) => res.sendStatus(500)), 'page=3, status=500'],
  ['becomes empty on page three', interceptThirdPage(sendEmptyPage(0)), 'page=3, pageCount decreased to 0'],
  ['has too many pages', { interceptRequest: sendEmptyPage(101) }, 'pageCount=101 exceeds the limit of 100'],
  ['lists no articles', { articles: [] }, 'no readable articles'],
  ['lists only malformed articles', { articles: [buildArticle({ title: '' })] }, 'no readable articles .*id=1.*title'],
]

const matchFailureLine = (cause) => expect.stringMatching(new RegExp(`^Article sync failed: .*${cause}.*$`))

const syncFromStoppedSite = async (siteType) => {
  const site = await startFakeClubSite()
  await site.stop()
  await runSync(siteType, site)
}

describe.each(SITE_TYPES)('a %s site', (siteType) => {
  beforeEach(() => syncFromFakeSite(siteType, { articles: [buildArticle({ id: STORED_ID })] }))

  describe.each(FAILURES)('that %s', (_description, siteOptions, expectedCause) => {
    it('leaves the stored articles unchanged', async () => {
      await syncFromFakeSite(siteType, siteOptions)

      expect(await listImportedIds()).toEqual([STORED_ID])
    })

    it('logs one line with the cause', async () => {
      await syncFromFakeSite(siteType, siteOptions)

      expect(logMessages).toEqual([matchFailureLine(expectedCause)])
    })
  })

  describe('that is down', () => {
    it('leaves the stored articles unchanged', async () => {
      await syncFromStoppedSite(siteType)

      expect(await listImportedIds()).toEqual([STORED_ID])
    })

    it('logs one line with the cause', async () => {
      await syncFromStoppedSite(siteType)

      expect(logMessages).toEqual([matchFailureLine('ECONNREFUSED')])
    })
  })
})

describe('a Joomla site', () => {
  it('deletes nothing when the category list is empty', async () => {
    await syncFromFakeSite('joomla', { articles: [buildArticle()] })

    await syncFromFakeSite('joomla', { articles: [buildArticle({ categoryId: 2 })], categories: [] })

    expect(await listImportedIds()).toEqual([1])
  })

  it('logs a refused token by status, without its value', async () => {
    const site = await startFakeClubSite()

    await runSync('joomla', { ...site, token: 'wrong-token' }).finally(site.stop)

    expect(logMessages).toEqual(['Article sync failed: resource=articles, page=1, status=401'])
  })

  it('does not send the token across a redirect to another origin', async () => {
    const receivedTokens = []
    const otherSite = await startFakeClubSite({
      interceptRequest: (req, _res, next) => {
        receivedTokens.push(req.get('X-Joomla-Token'))
        next()
      },
    })
    const interceptRequest = (req, res) => res.redirect(otherSite.url + req.url)

    await syncFromFakeSite('joomla', { interceptRequest }).finally(otherSite.stop)

    expect(receivedTokens).toStrictEqual([undefined])
  })
})
