import { buildArticle, buildArticles, listImportedIds, SITE_TYPES, syncFromFakeSite } from './clubSiteSync'

const RESTRICTIONS = ['unpublished', 'future', 'expired', 'membersOnly', 'passwordProtected']

describe.each(SITE_TYPES)('visibility on %s', (siteType) => {
  it.each(RESTRICTIONS)('does not import an article that is %s', async (restriction) => {
    await syncFromFakeSite(siteType, { articles: [buildArticle(), buildArticle({ id: 2, restriction })] })

    expect(await listImportedIds()).toEqual([1])
  })

  it.each(RESTRICTIONS)('deletes a stored article that becomes %s', async (restriction) => {
    await syncFromFakeSite(siteType, { articles: buildArticles(2) })

    await syncFromFakeSite(siteType, { articles: [buildArticle(), buildArticle({ id: 2, restriction })] })

    expect(await listImportedIds()).toEqual([1])
  })

  it('deletes the only article when the site lists it as restricted', async () => {
    await syncFromFakeSite(siteType, { articles: [buildArticle()] })

    await syncFromFakeSite(siteType, { articles: [buildArticle({ restriction: 'passwordProtected' })] })

    expect(await listImportedIds()).toEqual([])
  })

  it('does not import an article that is empty after sanitizing', async () => {
    const emptyArticle = buildArticle({ id: 2, bodyHtml: '<p>&nbsp;</p><script>run()</script>' })

    await syncFromFakeSite(siteType, { articles: [buildArticle(), emptyArticle] })

    expect(await listImportedIds()).toEqual([1])
  })

  it('imports an article that has only an image', async () => {
    await syncFromFakeSite(siteType, { articles: [buildArticle({ bodyHtml: '<img src="images/fuses.png">' })] })

    expect(await listImportedIds()).toEqual([1])
  })

  it('imports only the public sample articles', async () => {
    await syncFromFakeSite(siteType)

    expect(await listImportedIds()).toEqual([101, 102, 103, 104, 105, 106, 107, 108])
  })
})

describe('a site that does not filter its list', () => {
  it.each([
    ['joomla', { state: 0 }],
    ['joomla', { state: 2 }],
    ['joomla', { state: '-2' }],
    ['wordpress', { status: 'draft' }],
    ['wordpress', { status: 'private' }],
    ['wordpress', { status: 'future' }],
    ['wordpress', { date_gmt: '2999-01-01T00:00:00' }],
    ['wordpress', { content: { rendered: '<p>Secret</p>', protected: true } }],
  ])('does not import a %s article with %j', async (siteType, overrides) => {
    await syncFromFakeSite(siteType, { articles: [buildArticle(), buildArticle({ id: 2, overrides })] })

    expect(await listImportedIds()).toEqual([1])
  })
})

describe('Joomla categories', () => {
  it.each([
    ['is unpublished', [{ id: 3, restriction: 'unpublished' }]],
    ['is members-only', [{ id: 3, restriction: 'membersOnly' }]],
    ['is missing', []],
    [
      'has a members-only parent',
      [
        { id: 3, parentId: 4 },
        { id: 4, restriction: 'membersOnly' },
      ],
    ],
    ['has a missing parent', [{ id: 3, parentId: 4 }]],
    ['is its own parent', [{ id: 3, parentId: 3 }]],
  ])('does not import an article whose category %s', async (_description, otherCategories) => {
    const categories = [{ id: 2 }, ...otherCategories].map((category) => ({ title: 'Category', ...category }))

    await syncFromFakeSite('joomla', { categories, articles: [buildArticle(), buildArticle({ id: 2, categoryId: 3 })] })

    expect(await listImportedIds()).toEqual([1])
  })
})
