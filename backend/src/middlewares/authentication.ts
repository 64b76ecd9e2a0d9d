import type { Request, RequestHandler } from 'express'
import * as sessionService from '../services/sessionService'
import { HttpError } from '../utils/HttpError'
import { getContext } from '../utils/request'

const BEARER_PATTERN = /^Bearer (\S+)$/i

const findRequestMember = async (req: Request): Promise<sessionService.Member | undefined> => {
  const token = req.headers.authorization?.match(BEARER_PATTERN)?.[1]
  return token ? sessionService.findMemberByToken(getContext(req), token) : undefined
}

/** Sets `req.member` when the request has a valid bearer token, and otherwise treats the caller as a visitor. */
export const identifyMember: RequestHandler = async (req, _res, next) => {
  req.member = await findRequestMember(req)
  next()
}

/** Sets `req.member`, or responds 401 when the request has no valid bearer token. */
export const requireMember: RequestHandler = async (req, res, next) => {
  req.member = await findRequestMember(req)
  if (!req.member) {
    throw new HttpError(401, 'SIGN_IN_REQUIRED')
  }
  res.set('Cache-Control', 'no-store')
  next()
}
