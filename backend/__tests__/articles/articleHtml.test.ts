import fc from 'fast-check'
import { extractText, sanitizeArticleHtml } from '../../src/utils/articleHtml'

const SITE_URL = 'https://club.example/site/'

describe('sanitizeArticleHtml', () => {
  it.each([
    '<h2>Heading</h2><p><strong>Bold</strong> and <em>italic</em></p>',
    '<ol start="3"><li>Item<ul><li>Nested</li></ul></li></ol>',
    '<blockquote><p>Quote</p></blockquote>',
    '<figure><img src="https://club.example/a.jpg" alt="S4" width="4" height="3" /><figcaption>S4</figcaption></figure>',
    '<table><tbody><tr><th colspan="2">Head</th></tr><tr><td>1</td><td></td></tr></tbody></table>',
  ])('keeps %s', (html) => {
    expect(sanitizeArticleHtml(html, SITE_URL)).toBe(html)
  })

  it.each([
    '<script>run()</script>',
    '<style>p { color: red }</style>',
    '<iframe src="https://video.example">Fallback</iframe>',
    '<svg onload="run()"><text>Label</text></svg>',
    '<form><input name="password"><button>Send</button></form>',
    '<img src="data:image/png;base64,AAAA" onerror="run()">',
    '<img src="mailto:editor@club.example">',
    '<img>',
    '<p>&nbsp;</p>',
  ])('removes %s', (html) => {
    expect(sanitizeArticleHtml(`${html}Text`, SITE_URL)).toBe('Text')
  })

  it.each([
    ['index.php?id=1&amp;view=article', 'https://club.example/site/index.php?id=1&amp;view=article'],
    ['/forum', 'https://club.example/forum'],
    ['//other.example/a b', 'https://other.example/a%20b'],
    ['http://other.example/', 'http://other.example/'],
    ['mailto:editor@club.example', 'mailto:editor@club.example'],
    ['tel:+447700900123', 'tel:+447700900123'],
  ])('resolves the link %s', (href, expectedHref) => {
    expect(sanitizeArticleHtml(`<a href="${href}">Text</a>`, SITE_URL)).toBe(`<a href="${expectedHref}">Text</a>`)
  })

  it.each([
    'javascript:run()',
    ' JaVa\tScRiPt:run()',
    '&#106;avascript:run()',
    'data:text/html,a',
    'intent://a',
    '#top',
    'http://',
    '',
  ])('replaces a link to "%s" with its text', (href) => {
    expect(sanitizeArticleHtml(`<a href="${href}">Text</a>`, SITE_URL)).toBe('Text')
  })

  it.each([
    ['a Joomla fragment', 'src="a.jpg#joomlaImage://local-images/a.jpg?width=4&height=3"'],
    ['a lazy-loading placeholder', 'src="data:image/gif;base64,AAAA" data-src="a.jpg"'],
    ['a cleartext URL', 'src="http://club.example/site/a.jpg"'],
    ['a relative size', 'src="a.jpg" width="100%" height="300"'],
  ])('normalizes an image with %s', (_description, attributes) => {
    expect(sanitizeArticleHtml(`<img ${attributes}>`, SITE_URL)).toBe(`<img src="${SITE_URL}a.jpg" alt="" />`)
  })

  it('removes the site’s own styling', () => {
    const html = '<p class="lead" style="color: white"><font size="1"><span>Text</span></font></p>'

    expect(sanitizeArticleHtml(html, SITE_URL)).toBe('<p>Text</p>')
  })
})

describe('sanitizeArticleHtml on generated markup', () => {
  const PARAMETERS = { seed: 928, numRuns: 1000 }
  const UNSAFE_TAGS = [
    'script',
    'ScRiPt',
    'style',
    'iframe',
    'svg',
    'math',
    'noscript',
    'xmp',
    'title',
    'base',
    'embed',
  ]
  const tagName = fc.oneof(fc.constantFrom('a', 'img', 'p'), fc.constantFrom(...UNSAFE_TAGS))
  const attributeName = fc.constantFrom('href', 'src', 'data-src', 'srcset', 'onerror', 'style')
  const scheme = fc.constantFrom(
    '',
    '//',
    'https://',
    'javascript:',
    '\u0001java\nscript:',
    'javascript&colon;',
    'data:',
    'file:',
  )
  const openingTag = fc
    .tuple(tagName, attributeName, fc.constantFrom('"', "'", ''), scheme, fc.string())
    .map(([name, attribute, quote, prefix, path]) => `<${name} ${attribute}=${quote}${prefix}${path}${quote}>`)
  const closingTag = tagName.map((name) => `</${name}>`)
  const delimiter = fc.constantFrom('<', '>', '<!--', '-->', '<![CDATA[', ']]>', '<p></p>', '&lt;script&gt;')
  const markup = fc
    .array(fc.oneof(openingTag, closingTag, delimiter, fc.string()), { size: 'medium' })
    .map((parts) => parts.join(''))

  const listOutputTags = (html) => sanitizeArticleHtml(html, SITE_URL).match(/<[^>]*>?/g) ?? []

  it('outputs only allowed tags and attributes', () => {
    const property = fc.property(markup, (html) => {
      for (const tag of listOutputTags(html)) {
        expect(tag).toMatch(/^<\/?(a|b|i|img|p|s|u)( (href|src|alt)="[^"]*")*( \/)?>$/)
      }
    })

    fc.assert(property, PARAMETERS)
  })

  it('outputs only absolute HTTP URLs', () => {
    const property = fc.property(markup, (html) => {
      expect(listOutputTags(html).join('')).not.toMatch(/ (href|src)="(?!https?:\/\/)/)
    })

    fc.assert(property, PARAMETERS)
  })
})

describe('extractText', () => {
  it.each([
    ['<h2>One</h2><p>two<br>three</p>', 'One two three'],
    ['<b>G</b>TS', 'GTS'],
    ['&pound;5&nbsp;&amp; &lt;6', '£5 & <6'],
    ['Text<script>run()</script>', 'Text'],
  ])('converts %s to "%s"', (html, expectedText) => {
    expect(extractText(html)).toBe(expectedText)
  })
})
