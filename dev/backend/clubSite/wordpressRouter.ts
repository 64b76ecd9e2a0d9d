import { type Request, type Response, Router } from 'express'
import {
  buildSlug,
  type FakeArticle,
  type FakeCategory,
  type FakeContent,
  formatPublishedAt,
  sortById,
} from './content'

const DEFAULT_PAGE_SIZE = 10
const MAX_PAGE_SIZE = 100
const EXCERPT_WORD_COUNT = 55

const encodeEntities = (text: string): string => text.replaceAll('&', '&#038;').replace(/['’]/g, '&#8217;')

const generateExcerpt = (html: string): string => {
  const words = html
    .replace(/<[^>]*>/g, ' ')
    .trim()
    .split(/\s+/, EXCERPT_WORD_COUNT)
  return `${words.join(' ')} [&hellip;]`
}

const serializeCategory = ({ id, title, parentId }: FakeCategory): object => ({
  id,
  name: encodeEntities(title),
  slug: buildSlug(title),
  parent: parentId ?? 0,
})

const serializePost = (article: FakeArticle, req: Request): object => {
  const isProtected = article.restriction === 'passwordProtected'
  const protectHtml = (html: string): object => ({ rendered: isProtected ? '' : html, protected: isProtected })
  const hasEmbeddedImage = article.imagePath && req.query._embed !== undefined
  return {
    id: article.id,
    slug: buildSlug(article.title),
    status: 'publish',
    date_gmt: formatPublishedAt(article),
    title: { rendered: encodeEntities(article.title) },
    content: protectHtml(article.bodyHtml),
    excerpt: protectHtml(
      `<p>${article.summary ? encodeEntities(article.summary) : generateExcerpt(article.bodyHtml)}</p>\n`,
    ),
    categories: [article.categoryId],
    _links: {},
    _embedded: hasEmbeddedImage
      ? { 'wp:featuredmedia': [{ source_url: `${req.app.locals.siteUrl}/${article.imagePath}` }] }
      : undefined,
    ...article.overrides,
  }
}

/** Applies the `_fields` parameter. WordPress builds `_embedded` from `_links`, so it needs both. */
const selectFields = (resource: object, fieldList: unknown): object => {
  const fields = typeof fieldList === 'string' ? fieldList.split(',') : Object.keys(resource)
  const isSelected = (field: string): boolean =>
    fields.includes(field) && (field !== '_embedded' || fields.includes('_links'))
  return Object.fromEntries(Object.entries(resource).filter(([field]) => isSelected(field)))
}

const sendError = (res: Response, status: number, code: string): void => {
  res.status(status).json({ code, message: code, data: { status } })
}

const sendPage = (req: Request, res: Response, resources: object[]): void => {
  const pageSize = Number(req.query.per_page ?? DEFAULT_PAGE_SIZE)
  const pageNumber = Number(req.query.page ?? 1)
  const pageCount = Math.ceil(resources.length / pageSize)
  if (pageSize > MAX_PAGE_SIZE) {
    return sendError(res, 400, 'rest_invalid_param')
  }
  if (pageNumber > pageCount && resources.length > 0) {
    return sendError(res, 400, 'rest_post_invalid_page_number')
  }

  const pageResources = resources.slice((pageNumber - 1) * pageSize, pageNumber * pageSize)
  res.set({ 'X-WP-Total': resources.length, 'X-WP-TotalPages': pageCount })
  res.json(pageResources.map((resource) => selectFields(resource, req.query._fields)))
}

/** Serves `content` as the post and category lists of the WordPress REST API. */
export const createWordPressRouter = (content: FakeContent): Router =>
  Router().get('/index.php', (req, res) => {
    if (req.query.rest_route === '/wp/v2/posts') {
      // Of the restricted posts, an anonymous client is sent only the password-protected ones.
      const posts = sortById(content.articles, req.query.order)
        .filter(({ restriction }) => !restriction || restriction === 'passwordProtected')
        .map((article) => serializePost(article, req))
      sendPage(req, res, posts)
    } else if (req.query.rest_route === '/wp/v2/categories') {
      sendPage(req, res, content.categories.map(serializeCategory))
    } else {
      sendError(res, 404, 'rest_no_route')
    }
  })
