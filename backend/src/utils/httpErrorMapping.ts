import { ZodError } from 'zod'
import { isDatabaseUnavailable, isForeignKeyViolation } from './errors'
import { HttpError } from './HttpError'

const collectFieldErrors = (error: ZodError): Record<string, string> | undefined => {
  const fieldErrors: Record<string, string> = {}
  for (const { path, message } of error.issues) {
    if (typeof path[0] === 'string') {
      fieldErrors[path[0]] ??= message
    }
  }
  return Object.keys(fieldErrors).length > 0 ? fieldErrors : undefined
}

/** Converts any error thrown while handling a request into the refusal to send. */
export const convertToHttpError = (error: unknown): HttpError => {
  if (error instanceof HttpError) {
    return error
  }
  if (error instanceof ZodError) {
    return new HttpError(400, 'INVALID_INPUT', { fieldErrors: collectFieldErrors(error) })
  }
  // Express and its body parsers put the response status on their errors.
  const { status = 500 } = error as { status?: number }
  if (status === 413) {
    return new HttpError(413, 'BODY_TOO_LARGE')
  }
  // The file or the referenced row was deleted after the request had checked that it exists.
  if (status === 404 || isForeignKeyViolation(error)) {
    return new HttpError(404, 'NOT_FOUND', { cause: error })
  }
  if (status < 500) {
    return new HttpError(status, 'MALFORMED_REQUEST')
  }
  return isDatabaseUnavailable(error)
    ? new HttpError(503, 'SERVICE_UNAVAILABLE', { cause: error })
    : new HttpError(500, 'INTERNAL_ERROR', { cause: error })
}
