import { importArticle } from './clubSiteSync'

describe('Joomla', () => {
  it.each([
    '{loadposition sponsors}',
    '{loadmodule mod_custom,Sponsors}',
    '{loadmoduleid 12}',
    '{field 3}',
    '{gallery}events/2024{/gallery}',
    '{Gallery width=200}events/2024{/Gallery}',
  ])('removes the plugin tag %s', async (pluginTag) => {
    const article = await importArticle('joomla', { bodyHtml: `<p>${pluginTag}</p><p>Body</p>` })

    expect(article.bodyHtml).toBe('<p>Body</p>')
  })

  it('keeps other text in braces', async () => {
    const article = await importArticle('joomla', { bodyHtml: '<p>Pins {1, 2} and {fields}</p>' })

    expect(article.bodyHtml).toBe('<p>Pins {1, 2} and {fields}</p>')
  })

  it('joins introtext and fulltext when text is absent', async () => {
    const overrides = { text: undefined, introtext: '<p>Intro</p>', fulltext: '<p>Rest</p>' }

    const article = await importArticle('joomla', { overrides })

    expect(article.bodyHtml).toBe('<p>Intro</p> <p>Rest</p>')
  })

  it('accepts numeric attributes as strings', async () => {
    const article = await importArticle('joomla', { overrides: { state: '1', access: '1' } })

    expect(article.id).toBe('1')
  })

  it.each([null, '0000-00-00 00:00:00'])('uses the creation time when the publication dates are %p', async (date) => {
    const overrides = { created: '2009-07-01 08:00:00', publish_up: date, publish_down: date }

    const article = await importArticle('joomla', { overrides })

    expect(article.publishedAt).toBe('2009-07-01T08:00:00.000Z')
  })

  it('removes the double slash from a lead image with a root-relative path', async () => {
    const article = await importArticle('joomla', { imagePath: '/images/s4.jpg' })

    expect(article.imageUrl).toBe(`${article.siteUrl}/images/s4.jpg`)
  })

  it('uses the full-text image when the intro image is empty', async () => {
    const images = { image_intro: '', image_fulltext: 'https://club.example/s4.jpg' }

    const article = await importArticle('joomla', { overrides: { images } })

    expect(article.imageUrl).toBe('https://club.example/s4.jpg')
  })
})

describe('WordPress', () => {
  it.each([
    '[gallery]Body',
    '[contact-form-7 id=&#8221;4&#8243;]Body',
    '[vc_row][vc_column width="1/2"]Body[/vc_column][/vc_row]',
    'Bo<!--more-->dy',
  ])('reduces %s to its text', async (content) => {
    const article = await importArticle('wordpress', { bodyHtml: `<p>${content}</p>` })

    expect(article.bodyHtml).toBe('<p>Body</p>')
  })

  it('keeps other text in brackets', async () => {
    const article = await importArticle('wordpress', { bodyHtml: '<p>Liners [sic] [1] [see below]</p>' })

    expect(article.bodyHtml).toBe('<p>Liners [sic] [1] [see below]</p>')
  })

  it('decodes the entities of a title once', async () => {
    const overrides = { title: { rendered: '&lt;0.4 mm &#8211; &amp;amp;' } }

    const article = await importArticle('wordpress', { overrides })

    expect(article.title).toBe('<0.4 mm – &amp;')
  })

  it('stores no lead image when the embedded image is an error object', async () => {
    const overrides = { _embedded: { 'wp:featuredmedia': [{ code: 'rest_forbidden', data: { status: 401 } }] } }

    const article = await importArticle('wordpress', { overrides })

    expect(article.imageUrl).toBeNull()
  })
})
