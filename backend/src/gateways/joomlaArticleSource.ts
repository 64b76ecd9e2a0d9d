import { z } from 'zod'
import type { ArticleSource, SourceArticle } from './articleSource'
import { type ClubSiteClient, PAGE_SIZE } from './clubSiteClient'
import {
  integerSchema,
  listCategoryPath,
  parseEntry,
  plainTextSchema,
  stringSchema,
  utcDateSchema,
} from './clubSiteParsing'

const TOKEN_HEADER = 'X-Joomla-Token'
const PUBLISHED_STATE = 1
const PUBLIC_ACCESS_LEVEL = 1
const ROOT_CATEGORY_ID = 1
// Rows migrated from Joomla 3 have this value in place of null.
const ZERO_DATE = '0000-00-00 00:00:00'
const ARTICLE_PARAMS = { 'filter[state]': PUBLISHED_STATE, 'list[ordering]': 'a.id', 'list[direction]': 'asc' }

// Matches `{name options}` and, where the plugin has one, everything up to its `{/name}`.
const PLUGIN_TAG_PATTERN =
  /\{(loadposition|loadmodule|loadmoduleid|field|fieldgroup|gallery|youtube|vimeo)\b[^{}]*\}([^{}]*\{\/\1\})?/gi

const categorySchema = z
  .object({
    id: integerSchema,
    attributes: z.object({
      title: plainTextSchema,
      parent_id: integerSchema,
      published: integerSchema,
      access: integerSchema,
    }),
  })
  .transform(({ id, attributes }) => ({
    id,
    parentId: attributes.parent_id,
    title: attributes.title,
    isPublic: attributes.published === PUBLISHED_STATE && attributes.access === PUBLIC_ACCESS_LEVEL,
  }))
type Category = z.output<typeof categorySchema>

const accessSchema = z.object({
  attributes: z.object({ state: integerSchema, access: integerSchema }),
  relationships: z.object({ category: z.object({ data: z.object({ id: integerSchema }) }) }),
})

const optionalDateSchema = z.preprocess((value) => (value === ZERO_DATE ? null : value), utcDateSchema.nullable())

const scheduleSchema = z
  .object({
    attributes: z.object({
      created: optionalDateSchema,
      publish_up: optionalDateSchema,
      publish_down: optionalDateSchema,
    }),
  })
  .transform(({ attributes }) => ({
    publishedAt: attributes.publish_up ?? attributes.created,
    expiresAt: attributes.publish_down,
  }))
  .pipe(z.object({ publishedAt: z.date(), expiresAt: z.date().nullable() }))

const contentSchema = z.object({
  attributes: z
    .object({
      title: plainTextSchema.min(1),
      alias: stringSchema,
      text: stringSchema.optional(),
      introtext: stringSchema.optional(),
      fulltext: stringSchema.default(''),
      metadesc: plainTextSchema.catch(''),
      // PHP serializes an empty `images` as an array.
      images: z.object({ image_intro: stringSchema, image_fulltext: stringSchema }).partial().catch({}),
    })
    .refine(({ text, introtext }) => (text ?? introtext) !== undefined, 'must have text or introtext'),
})

/** Parses an article, or returns null for one that only the API token can see. */
const parseArticle = (item: unknown, categories: Category[]): SourceArticle | null => {
  const { attributes, relationships } = accessSchema.parse(item)
  const categoryPath = listCategoryPath(categories, relationships.category.data.id)
  const isCategoryPublic =
    categoryPath.at(-1)?.parentId === ROOT_CATEGORY_ID && categoryPath.every(({ isPublic }) => isPublic)
  if (attributes.state !== PUBLISHED_STATE || attributes.access !== PUBLIC_ACCESS_LEVEL || !isCategoryPublic) {
    return null
  }

  const { publishedAt, expiresAt } = scheduleSchema.parse(item)
  const now = new Date()
  if (publishedAt > now || (expiresAt && expiresAt < now)) {
    return null
  }

  const { title, alias, text, introtext, fulltext, metadesc, images } = contentSchema.parse(item).attributes
  return {
    title,
    slug: alias,
    summary: metadesc,
    bodyHtml: (text ?? `${introtext} ${fulltext}`).replace(PLUGIN_TAG_PATTERN, ''),
    // Joomla prepends the site's root by concatenation, which doubles the leading slash of a path.
    imageUrl: (images.image_intro || images.image_fulltext)?.replace(/(?<=[^:])\/\//, '/'),
    categoryTitles: categoryPath.map((category) => category.title),
    publishedAt,
  }
}

/** Creates a source that reads the Web Services API of Joomla 4 or later. */
export const createJoomlaArticleSource = (client: ClubSiteClient, token: string): ArticleSource => {
  const fetchItems = <Item>(resource: string, itemSchema: z.ZodType<Item>, params: object = {}): Promise<Item[]> =>
    client.fetchList({
      resource,
      buildRequest: (pageNumber) => ({
        url: `api/index.php/v1/content/${resource}`,
        params: { ...params, 'page[offset]': (pageNumber - 1) * PAGE_SIZE, 'page[limit]': PAGE_SIZE },
        headers: { Accept: 'application/vnd.api+json', [TOKEN_HEADER]: token },
        sensitiveHeaders: [TOKEN_HEADER],
      }),
      pageSchema: z
        .object({ data: z.object({ data: z.array(itemSchema), meta: z.object({ 'total-pages': integerSchema }) }) })
        .transform(({ data: body }) => ({ items: body.data, pageCount: body.meta['total-pages'] })),
    })

  return {
    siteUrl: client.siteUrl,
    fetchEntries: async () => {
      const items = await fetchItems('articles', z.unknown(), ARTICLE_PARAMS)
      const categories = await fetchItems('categories', categorySchema)
      // Without categories every article would count as hidden, and be deleted.
      if (categories.length === 0) {
        throw new Error('the site returned no categories')
      }
      return items.map((item) => parseEntry(item, () => parseArticle(item, categories)))
    },
  }
}
