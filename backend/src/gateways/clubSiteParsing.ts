import { z } from 'zod'
import { extractText } from '../utils/articleHtml'
import type { SourceArticle, SourceEntry } from './articleSource'

/** An integer, which PHP may serialize as a string. */
export const integerSchema = z
  .union([z.int(), z.string().regex(/^-?\d+$/)])
  .transform(Number)
  .pipe(z.int())

/** A string without NUL characters, which PostgreSQL cannot store. */
export const stringSchema = z.string().overwrite((text) => text.replaceAll('\0', ''))

/** An HTML fragment, parsed to its plain text. */
export const plainTextSchema = stringSchema.overwrite(extractText)

/** A UTC time with no zone marker, which `Date` alone would read as local time. */
export const utcDateSchema = z
  .string()
  .transform((text) => `${text.replace(' ', 'T')}Z`)
  .pipe(z.iso.datetime())
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date(0), 'must not be before 1970'))

const identifiedItemSchema = z.object({ id: integerSchema.transform(String) })

/** Describes the first issue of `error` in one line. */
export const describeZodError = ({ issues: [issue] }: z.ZodError): string =>
  `${issue?.path.join('.')}: ${issue?.message}`

/** Classifies a list item. `parseArticle` returns null for a hidden item and throws a ZodError for a malformed one. */
export const parseEntry = (item: unknown, parseArticle: () => SourceArticle | null): SourceEntry => {
  let id: string | null = null
  try {
    id = identifiedItemSchema.parse(item).id
    const article = parseArticle()
    return article ? { status: 'visible', id, article } : { status: 'hidden', id }
  } catch (error) {
    if (error instanceof z.ZodError) {
      return { status: 'malformed', id, cause: describeZodError(error) }
    }
    throw error
  }
}

/** Lists the category `categoryId` and then its ancestors, stopping at a missing or repeated one. */
export const listCategoryPath = <Category extends { id: number; parentId: number }>(
  categories: Category[],
  categoryId: number,
): Category[] => {
  const category = categories.find(({ id }) => id === categoryId)
  const otherCategories = categories.filter(({ id }) => id !== categoryId)
  return category ? [category, ...listCategoryPath(otherCategories, category.parentId)] : []
}
