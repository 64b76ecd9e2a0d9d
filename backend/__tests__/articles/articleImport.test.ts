import { startFakeClubSite } from '@teledial/dev-backend/clubSite'
import { sql } from 'drizzle-orm'
import { articleCategoryMappings } from '../../src/models/ArticleCategoryMapping'
import { api, context } from '../support/testServer'
import {
  buildArticle,
  buildArticles,
  getArticle,
  importArticle,
  listArticles,
  listImportedIds,
  runSync,
  SITE_TYPES,
  syncFromFakeSite,
} from './clubSiteSync'

describe.each(SITE_TYPES)('a sync from %s', (siteType) => {
  it.each([1, 50, 100, 101])('imports all of %i articles', async (articleCount) => {
    await syncFromFakeSite(siteType, { articles: buildArticles(articleCount) })

    expect(await listImportedIds()).toHaveLength(articleCount)
  })

  it('stores an article once when the site lists it twice', async () => {
    await syncFromFakeSite(siteType, { articles: [buildArticle(), buildArticle()] })

    expect(await listImportedIds()).toEqual([1])
  })

  it('updates an edited article', async () => {
    await importArticle(siteType, { bodyHtml: '<p>Before</p>' })

    const article = await importArticle(siteType, { bodyHtml: '<p>After</p>' })

    expect(article.bodyHtml).toBe('<p>After</p>')
  })

  it('does not rewrite an unchanged article', async () => {
    const getRowVersions = async () => (await context.db.execute(sql`select xmin from articles where id = '1'`)).rows
    await importArticle(siteType, { title: 'The GTS' })
    const [rowVersion] = await getRowVersions()

    await importArticle(siteType, { title: 'The GTS' })

    expect(await getRowVersions()).toEqual([rowVersion])
  })

  it('deletes an article that the site no longer lists', async () => {
    await syncFromFakeSite(siteType, { articles: buildArticles(2) })

    await syncFromFakeSite(siteType, { articles: buildArticles(1) })

    expect(await listImportedIds()).toEqual([1])
  })

  it('does not change our own articles', async () => {
    const originalArticles = await listArticles('teledial')

    await importArticle(siteType, { title: 'Buyers guide' })

    expect(await listArticles('teledial')).toEqual(originalArticles)
  })

  it('reads the publication time as UTC', async () => {
    const article = await importArticle(siteType, { publishedAt: '2024-06-30T23:30:00Z' })

    expect(article.publishedAt).toBe('2024-06-30T23:30:00.000Z')
  })

  it('stores the title as plain text', async () => {
    const article = await importArticle(siteType, { title: 'An owner’s <em>Q&A</em>' })

    expect(article.title).toBe('An owner’s Q&A')
  })

  it('uses the site’s summary as the excerpt', async () => {
    const article = await importArticle(siteType, { summary: 'Belts & hoses' })

    expect(article.excerpt).toBe('Belts & hoses')
  })

  it('builds a missing excerpt from whole opening words', async () => {
    const article = await importArticle(siteType, { bodyHtml: `<p>${'tensioner '.repeat(100)}</p>` })

    expect(article.excerpt).toMatch(/^(tensioner ){19}tensioner…$/)
  })

  it('leaves headings and lists out of a built excerpt', async () => {
    const bodyHtml = '<h2>Heading</h2><p>First.</p><p>Second.</p><ul><li>Item</li></ul>'

    const article = await importArticle(siteType, { bodyHtml })

    expect(article.excerpt).toBe('First. Second.')
  })

  it('truncates an excerpt between code points', async () => {
    const article = await importArticle(siteType, { summary: `a${'🦈'.repeat(300)}` })

    expect(article.excerpt).toMatch(/^a🦈+…$/u)
  })

  it('stores the absolute URL of the lead image', async () => {
    const article = await importArticle(siteType, { imagePath: 'images/s4.jpg' })

    expect(article.imageUrl).toBe(`${article.siteUrl}/images/s4.jpg`)
  })

  it('serves a body without scripts or javascript: links', async () => {
    const bodyHtml = '<p onclick="run()"><script>run()</script><a href="javascript:run()">Text</a></p>'

    const article = await importArticle(siteType, { bodyHtml })

    expect(article.bodyHtml).toBe('<p>Text</p>')
  })

  it('resolves relative URLs against a site installed in a subdirectory', async () => {
    const site = await startFakeClubSite({
      articles: [buildArticle({ bodyHtml: '<a href="files/belt.pdf">PDF</a>' })],
      interceptRequest: (req, _res, next) => {
        req.url = req.url.slice('/club'.length)
        next()
      },
    })

    await runSync(siteType, { ...site, url: `${site.url}/club` }).finally(site.stop)

    expect((await getArticle(1)).bodyHtml).toBe(`<a href="${site.url}/club/files/belt.pdf">PDF</a>`)
  })

  it('relates an article to the model that it names', async () => {
    const gts = (await api.get('/api/models')).body.items.find(({ slug }) => slug === '928-gts')

    const article = await importArticle(siteType, { bodyHtml: '<table><tr><td>GTS</td><td>1995</td></tr></table>' })

    expect(article.relatedModelIds).toEqual([gts.id])
  })
})

describe.each(SITE_TYPES)('category mapping from %s', (siteType) => {
  it.each([
    ["Buyer's guide", 'buyersGuide'],
    ['BUYER’S GUIDE', 'buyersGuide'],
    ['technical', 'ownership'],
    ['Regalia', 'other'],
  ])('maps the category "%s" to %s', async (title, expectedCategory) => {
    const article = await importArticle(siteType, {}, { categories: [{ id: 2, title }] })

    expect(article.category).toBe(expectedCategory)
  })

  it.each([
    ['Gearbox', 'ownership'],
    ['History', 'history'],
  ])('maps "%s" under "Technical" by the nearest mapped category, to %s', async (title, expectedCategory) => {
    const categories = [
      { id: 3, title, parentId: 2 },
      { id: 2, title: 'Technical' },
    ]

    const article = await importArticle(siteType, { categoryId: 3 }, { categories })

    expect(article.category).toBe(expectedCategory)
  })

  it('applies a new mapping to an article that is already stored', async () => {
    const categories = [{ id: 2, title: `Then & now on ${siteType}` }]
    await importArticle(siteType, {}, { categories })
    await context.db.insert(articleCategoryMappings).values({ siteCategory: categories[0].title, category: 'history' })

    const article = await importArticle(siteType, {}, { categories })

    expect(article.category).toBe('history')
  })
})
