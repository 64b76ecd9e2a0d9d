import { logMessages } from '../support/testServer'
import {
  buildArticle,
  buildArticles,
  importArticle,
  listImportedIds,
  SITE_TYPES,
  syncFromFakeSite,
} from './clubSiteSync'

describe.each([
  ['joomla', { title: null }],
  ['joomla', { text: 42 }],
  ['joomla', { text: undefined }],
  ['joomla', { publish_up: '2024-02-31 09:00:00' }],
  ['joomla', { publish_up: '0001-01-01 00:00:00' }],
  ['joomla', { publish_up: null, created: null }],
  ['wordpress', { title: { rendered: '' } }],
  ['wordpress', { date_gmt: null }],
  ['wordpress', { date_gmt: '-0001-11-30T00:00:00' }],
])('a %s article with %p', (siteType, overrides) => {
  const syncWithMalformedArticle = (fields = {}) =>
    syncFromFakeSite(siteType, { articles: [buildArticle({ overrides, ...fields }), buildArticle({ id: 2 })] })

  it('does not stop the other articles', async () => {
    await syncWithMalformedArticle()

    expect(await listImportedIds()).toEqual([2])
  })

  it('is logged with its id', async () => {
    await syncWithMalformedArticle()

    expect(logMessages[0]).toMatch(/^Article sync skipped a malformed article: id=1, \w/)
  })

  it('keeps its stored copy', async () => {
    await syncFromFakeSite(siteType, { articles: buildArticles(2) })

    await syncWithMalformedArticle()

    expect(await listImportedIds()).toEqual([1, 2])
  })

  it('loses its stored copy when it is also restricted', async () => {
    await syncFromFakeSite(siteType, { articles: buildArticles(2) })

    await syncWithMalformedArticle({ restriction: 'passwordProtected' })

    expect(await listImportedIds()).toEqual([2])
  })
})

describe('an article with an invalid id', () => {
  it.each([null, 'buyers-guide', '../1'])('keeps its stored copy when the id is %p', async (id) => {
    await syncFromFakeSite('wordpress', { articles: buildArticles(2) })

    await syncFromFakeSite('wordpress', { articles: [buildArticle({ overrides: { id } }), buildArticle({ id: 2 })] })

    expect(await listImportedIds()).toEqual([1, 2])
  })
})

describe('an article with NUL characters', () => {
  it.each(SITE_TYPES)('is imported from %s without them', async (siteType) => {
    const article = await importArticle(siteType, { title: 'Ti\0tle', summary: 'Sum\0mary', bodyHtml: '<p>Bo\0dy</p>' })

    expect(article).toMatchObject({ title: 'Title', excerpt: 'Summary', bodyHtml: '<p>Body</p>' })
  })
})
