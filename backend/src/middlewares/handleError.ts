import type { ErrorRequestHandler, RequestHandler } from 'express'
import { describeError, getErrorStack } from '../utils/errors'
import { HttpError } from '../utils/HttpError'
import { convertToHttpError } from '../utils/httpErrorMapping'
import { getContext } from '../utils/request'
import { sendPage } from '../utils/views'

/** Responds 404 to a request that no router handled. */
export const rejectUnknownRoute: RequestHandler = () => {
  throw new HttpError(404, 'NOT_FOUND')
}

/** Sends every error as an `ErrorBody`, and logs its cause if it has one. */
export const handleError: ErrorRequestHandler = (error: unknown, req, res, next) => {
  if (res.headersSent) {
    next(error)
    return
  }

  const { status, body, cause, retryAfterSeconds } = convertToHttpError(error)
  if (cause) {
    const detail = status === 500 ? getErrorStack(cause) : describeError(cause)
    getContext(req).logger.error(`Request failed: code=${body.code}, cause=${detail}`)
  }
  if (retryAfterSeconds) {
    res.set('Retry-After', String(retryAfterSeconds))
  }
  res.status(status).set('Cache-Control', 'no-store')
  if (req.errorViewName) {
    sendPage(req, res, req.errorViewName, { form: req.body, error: body })
  } else {
    res.type('json').json(body)
  }
}
