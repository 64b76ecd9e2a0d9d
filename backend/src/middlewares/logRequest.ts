import type { RequestHandler } from 'express'
import { getContext } from '../utils/request'

/** Logs the route pattern, status and duration. URLs and IP addresses can identify a member, so they are omitted. */
export const logRequest: RequestHandler = (req, res, next) => {
  const { logger } = getContext(req)
  const startTime = performance.now()
  res.on('finish', () => {
    const durationMs = Math.round(performance.now() - startTime)
    logger.http(`${req.method} ${req.route?.path ?? 'unmatched'} status=${res.statusCode} durationMs=${durationMs}`)
  })
  next()
}
