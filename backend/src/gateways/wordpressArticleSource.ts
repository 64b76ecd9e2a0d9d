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

const CATEGORY_PARAMS = { _fields: 'id,name,parent' }
const POST_PARAMS = {
  _embed: 'wp:featuredmedia',
  // `_embed` has no effect unless `_fields` lists `_links` and `_embedded`.
  _fields: 'id,status,date_gmt,slug,title,content,excerpt,categories,_links,_embedded',
}

// A shortcode stays in the content once its plugin is removed. Other bracketed text, such as [sic], is kept.
const KNOWN_SHORTCODE_PATTERN = /\[(gallery|caption|embed|audio|video|vc_\w+|et_pb_\w+)\]/g
const SHORTCODE_WITH_ATTRIBUTES_PATTERN = /\[[a-z][\w-]* [\w-]+=[^[\]]*\]/g
const CLOSING_SHORTCODE_PATTERN = /\[\/[a-z][\w-]*\]/g
const GENERATED_EXCERPT_SUFFIX = '[…]'

const categorySchema = z
  .object({ id: integerSchema, name: plainTextSchema, parent: integerSchema })
  .transform(({ id, name, parent }) => ({ id, parentId: parent, title: name }))
type Category = z.output<typeof categorySchema>

const accessSchema = z.object({ status: z.string(), content: z.object({ protected: z.boolean() }) })

const contentSchema = z.object({
  slug: stringSchema,
  date_gmt: utcDateSchema,
  title: z.object({ rendered: plainTextSchema.min(1) }),
  content: z.object({ rendered: stringSchema }),
  excerpt: z.object({ rendered: plainTextSchema }).catch({ rendered: '' }),
  categories: z.array(integerSchema).default([]),
})

// Does not match a post without an image, nor the error object that replaces an image which visitors cannot read.
const featuredImageSchema = z.object({
  _embedded: z.object({ 'wp:featuredmedia': z.array(z.object({ source_url: stringSchema })) }),
})

const removeShortcodes = (text: string): string =>
  text
    .replace(KNOWN_SHORTCODE_PATTERN, '')
    .replace(SHORTCODE_WITH_ATTRIBUTES_PATTERN, '')
    .replace(CLOSING_SHORTCODE_PATTERN, '')

/** Parses a post, or returns null for one that is unpublished, password-protected or dated in the future. */
const parsePost = (item: unknown, categories: Category[]): SourceArticle | null => {
  const { status, content } = accessSchema.parse(item)
  if (status !== 'publish' || content.protected) {
    return null
  }

  const post = contentSchema.parse(item)
  if (post.date_gmt > new Date()) {
    return null
  }
  return {
    title: post.title.rendered,
    slug: post.slug,
    summary: post.excerpt.rendered.endsWith(GENERATED_EXCERPT_SUFFIX) ? '' : removeShortcodes(post.excerpt.rendered),
    bodyHtml: removeShortcodes(post.content.rendered),
    imageUrl: featuredImageSchema.safeParse(item).data?._embedded['wp:featuredmedia'][0]?.source_url,
    categoryTitles: post.categories.flatMap((id) => listCategoryPath(categories, id)).map(({ title }) => title),
    publishedAt: post.date_gmt,
  }
}

/** Creates a source that reads the WordPress REST API as an anonymous visitor. */
export const createWordPressArticleSource = (client: ClubSiteClient): ArticleSource => {
  const fetchItems = <Item>(resource: string, itemSchema: z.ZodType<Item>, params: object): Promise<Item[]> =>
    client.fetchList({
      resource,
      buildRequest: (page) => ({
        // Unlike /wp-json, `rest_route` does not depend on the site's permalink setting.
        url: 'index.php',
        params: { rest_route: `/wp/v2/${resource}`, ...params, orderby: 'id', order: 'asc', per_page: PAGE_SIZE, page },
      }),
      pageSchema: z
        .object({ data: z.array(itemSchema), headers: z.object({ 'x-wp-totalpages': integerSchema }) })
        .transform(({ data, headers }) => ({ items: data, pageCount: headers['x-wp-totalpages'] })),
    })

  return {
    siteUrl: client.siteUrl,
    fetchEntries: async () => {
      const items = await fetchItems('posts', z.unknown(), POST_PARAMS)
      const categories = await fetchItems('categories', categorySchema, CATEGORY_PARAMS)
      return items.map((item) => parseEntry(item, () => parsePost(item, categories)))
    },
  }
}
