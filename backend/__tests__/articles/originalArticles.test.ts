import { eq, ne } from 'drizzle-orm'
import { articles } from '../../src/models/Article'
import { articleCategoryMappings } from '../../src/models/ArticleCategoryMapping'
import { prepareDatabase } from '../../src/setup/prepareDatabase'
import { api, context } from '../support/testServer'
import { getArticle, listArticles } from './clubSiteSync'

describe('our own articles', () => {
  it('are listed one per category, the buyer’s guide first', async () => {
    expect(await listArticles('teledial')).toMatchObject([
      { id: 'buyers-guide', category: 'buyersGuide' },
      { id: 'ownership-guide', category: 'ownership' },
      { id: 'model-history', category: 'history' },
    ])
  })

  it('are listed without bodies', async () => {
    const [article] = await listArticles('teledial')

    expect(article).not.toHaveProperty('bodyHtml')
  })

  it.each(['buyers-guide', 'ownership-guide', 'model-history'])('end with linked sources in %s', async (articleId) => {
    const lastSection = (await getArticle(articleId)).bodyHtml.split('<h2>').at(-1)

    expect(lastSection).toMatch(/^Sources<\/h2>.*<a href="https:/s)
  })

  it('relate the buyer’s guide to every model', async () => {
    const modelIds = (await api.get('/api/models')).body.items.map(({ id }) => id)

    expect((await getArticle('buyers-guide')).relatedModelIds).toEqual(modelIds)
  })

  it('replace an outdated stored copy at start-up', async () => {
    const article = await getArticle('buyers-guide')
    await context.db.update(articles).set({ bodyHtml: '<p>Outdated</p>' }).where(eq(articles.id, article.id))

    await prepareDatabase(context)

    expect(await getArticle(article.id)).toEqual(article)
  })
})

describe('default category mappings', () => {
  it('are not restored at start-up after an editor deletes some', async () => {
    await context.db.delete(articleCategoryMappings).where(ne(articleCategoryMappings.siteCategory, 'History'))

    await prepareDatabase(context)

    expect(await context.db.$count(articleCategoryMappings)).toBe(1)
  })
})

describe('GET /api/articles/:articleId', () => {
  it('returns 404 for an unknown id', async () => {
    expect((await api.get('/api/articles/404')).status).toBe(404)
  })

  it('returns 400 for an id with a NUL character', async () => {
    expect((await api.get('/api/articles/a%00b')).status).toBe(400)
  })
})
