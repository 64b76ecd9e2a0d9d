import type { z } from 'zod'

const listIssues = (schema: z.ZodType, input: unknown) => schema.safeParse(input).error?.issues ?? []

/** Lists every error message that `schema` gives for `input`. */
export const listMessages = (schema: z.ZodType, input: unknown) =>
  listIssues(schema, input).map(({ message }) => message)

/** Lists every error that an object schema gives for `input`, as `[fieldName, message]`. */
export const listFieldErrors = (schema: z.ZodType, input: unknown) =>
  listIssues(schema, input).map(({ path, message }) => [path[0], message])
