import type { ErrorBody } from '@teledial/domain'
import { translateText } from '../lang/i18n'

/** An error whose message is written for the user. */
export class UserFacingError extends Error {}

/** A failed API call. `status` is null when no response arrived. */
export class ApiError extends UserFacingError {
  readonly status: number | null
  readonly code: string
  readonly fieldErrors: Record<string, string>

  constructor(status: number | null, { code, message, fieldErrors = {} }: ErrorBody) {
    super(message)
    this.status = status
    this.code = code
    this.fieldErrors = fieldErrors
  }
}

/** Returns the text to show the user for `error`. */
export const getErrorMessage = (error: unknown): string =>
  error instanceof UserFacingError ? error.message : translateText('errors.unexpected')

/** Returns whether repeating the same request could succeed. */
export const isRetryableError = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === null || error.status >= 500)

/** A rejection handler that turns a 404 into null and rethrows any other error. */
export const ignoreNotFound = (error: unknown): null => {
  if (error instanceof ApiError && error.status === 404) {
    return null
  }
  throw error
}

/** A rejection handler for best-effort work. */
export const ignoreError = (): undefined => undefined
