import { DrizzleQueryError } from 'drizzle-orm'

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (operator intervention), and socket errors.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57)\w{3}$|^E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH)$/
// node-postgres reports a lost connection and a pool timeout without a code.
const UNAVAILABLE_MESSAGE_PATTERN = /^Connection terminated|^timeout exceeded|^Query read timeout|is not queryable$/
const FOREIGN_KEY_VIOLATION_CODE = '23503'

/** Returns the driver's error in place of Drizzle's, whose message contains the query's bound values. */
const unwrapError = (error: unknown): NodeJS.ErrnoException =>
  (error instanceof DrizzleQueryError ? error.cause : error) as NodeJS.ErrnoException

/** Describes an error in one line that is safe to log. */
export const describeError = (error: unknown): string => {
  const { message, code } = unwrapError(error)
  return code ? `${message} (code=${code})` : message
}

/** Returns the error's stack trace without bound query values. */
export const getErrorStack = (error: unknown): string => unwrapError(error).stack ?? describeError(error)

/** Returns whether `error` means that the database cannot be reached at the moment. */
export const isDatabaseUnavailable = (error: unknown): boolean => {
  const { message, code = '' } = unwrapError(error)
  return UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message)
}

/** Returns whether `error` means that a written row refers to a row that does not exist. */
export const isForeignKeyViolation = (error: unknown): boolean => unwrapError(error).code === FOREIGN_KEY_VIOLATION_CODE
