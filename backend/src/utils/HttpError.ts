import type { ErrorBody, TranslationValues } from '@teledial/domain'
import type { en } from '../lang/en'
import { translateText } from '../lang/i18n'

type ErrorCode = keyof typeof en.errors

interface HttpErrorOptions extends ErrorOptions {
  /** Values for the placeholders in the code's message. */
  values?: TranslationValues
  /** The request field that the message belongs to. */
  field?: string
  fieldErrors?: Record<string, string>
  retryAfterSeconds?: number
}

/** A refusal whose message, looked up by `code`, is shown to the user. */
export class HttpError extends Error {
  readonly status: number
  readonly body: ErrorBody
  readonly retryAfterSeconds?: number

  constructor(status: number, code: ErrorCode, options: HttpErrorOptions = {}) {
    const message = translateText(`errors.${code}`, options.values)
    super(message, { cause: options.cause })
    this.status = status
    this.body = { code, message, fieldErrors: options.field ? { [options.field]: message } : options.fieldErrors }
    this.retryAfterSeconds = options.retryAfterSeconds
  }
}

/** Returns the first row, or throws a 404 error when there is none. */
export const requireFirstRow = <Row>(rows: Row[]): Row => {
  if (rows[0] === undefined) {
    throw new HttpError(404, 'NOT_FOUND')
  }
  return rows[0]
}
