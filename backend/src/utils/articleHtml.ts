import sanitizeHtml, { type Attributes, type Tag } from 'sanitize-html'

const IMAGE_SCHEMES = ['http', 'https']
const LINK_SCHEMES = [...IMAGE_SCHEMES, 'mailto', 'tel']

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6']
const LIST_TAGS = ['ul', 'ol', 'li', 'dl', 'dt', 'dd']
const TABLE_TAGS = ['table', 'caption', 'thead', 'tbody', 'tfoot', 'tr', 'th', 'td']
const PARAGRAPH_TAGS = ['p', 'div', 'br', 'hr', 'blockquote', 'pre', 'figure', 'figcaption']
const BLOCK_TAGS = [...HEADING_TAGS, ...LIST_TAGS, ...TABLE_TAGS, ...PARAGRAPH_TAGS]
const INLINE_TAGS = ['a', 'img', 'strong', 'b', 'em', 'i', 'u', 's', 'del', 'sub', 'sup', 'code']
/** Removed with their contents. Any other tag that is not allowed is replaced by its contents. */
const NON_TEXT_TAGS = [
  'script',
  'noscript',
  'style',
  'template',
  'iframe',
  'object',
  'svg',
  'video',
  'audio',
  'form',
  'textarea',
  'select',
]
/** A link or image without a usable URL is transformed to this tag, so that only its contents remain. */
const DISALLOWED_TAG: Tag = { tagName: 'span', attribs: {} }

const ALLOWED_ATTRIBUTES = {
  a: ['href'],
  img: ['src', 'alt', 'width', 'height'],
  ol: ['start'],
  th: ['colspan', 'rowspan'],
  td: ['colspan', 'rowspan'],
}

const BLOCK_TAG_PATTERN = new RegExp(`</?(${BLOCK_TAGS.join('|')})\\b`, 'gi')
const EMPTY_PARAGRAPH_PATTERN = /<p>\s*(<br \/>\s*)?<\/p>/g
const PLAIN_TEXT_OPTIONS = { allowedTags: [], nonTextTags: NON_TEXT_TAGS, escapeHtml: (text: string): string => text }

const resolveUrl = (reference: string | undefined, baseUrl: string | undefined, schemes: string[]): URL | null => {
  // A fragment alone points into the article's page on the site, which the app does not show.
  const url = reference?.trim() && !reference.startsWith('#') ? URL.parse(reference, baseUrl) : null
  return url && schemes.includes(url.protocol.replace(':', '')) ? url : null
}

/** Resolves an image reference to an absolute HTTP URL, or to null if it cannot be one. */
export const resolveImageUrl = (reference: string | undefined, baseUrl: string | undefined): string | null => {
  const url = resolveUrl(reference, baseUrl, IMAGE_SCHEMES)
  if (!url) {
    return null
  }
  // Joomla appends an image's dimensions as a fragment.
  url.hash = ''
  // Browsers load every image of an HTTPS site over HTTPS, and phones refuse cleartext requests.
  if (baseUrl?.startsWith('https:')) {
    url.protocol = 'https:'
  }
  return url.href
}

const transformLink = ({ href }: Attributes, baseUrl: string | undefined): Tag => {
  const url = resolveUrl(href, baseUrl, LINK_SCHEMES)
  return url ? { tagName: 'a', attribs: { href: url.href } } : DISALLOWED_TAG
}

const transformImage = (attributes: Attributes, baseUrl: string | undefined): Tag => {
  // Lazy-loading plugins move the URL to `data-src` and leave a placeholder in `src`.
  const src = resolveImageUrl(attributes['data-src'] ?? attributes.src, baseUrl)
  if (!src) {
    return DISALLOWED_TAG
  }
  const { alt = '', width = '', height = '' } = attributes
  const hasPixelSize = [width, height].every((length) => /^[1-9]\d*$/.test(length))
  return { tagName: 'img', attribs: hasPixelSize ? { src, alt, width, height } : { src, alt } }
}

/** Reduces `html` to the elements that the app renders, with each URL resolved against `baseUrl`. */
export const sanitizeArticleHtml = (html: string, baseUrl?: string): string =>
  sanitizeHtml(html, {
    allowedTags: [...BLOCK_TAGS, ...INLINE_TAGS],
    allowedAttributes: ALLOWED_ATTRIBUTES,
    allowedSchemes: LINK_SCHEMES,
    nonTextTags: NON_TEXT_TAGS,
    transformTags: {
      h1: 'h2',
      a: (_tagName, attributes) => transformLink(attributes, baseUrl),
      img: (_tagName, attributes) => transformImage(attributes, baseUrl),
    },
  })
    .replace(EMPTY_PARAGRAPH_PATTERN, '')
    .trim()

/** Converts `html` to one line of plain text, with its entities decoded and a space between its blocks. */
export const extractText = (html: string): string =>
  sanitizeHtml(html.replace(BLOCK_TAG_PATTERN, ' $&'), PLAIN_TEXT_OPTIONS).replace(/\s+/g, ' ').trim()
