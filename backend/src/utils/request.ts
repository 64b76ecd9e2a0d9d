import type { Request } from 'express'
import { z } from 'zod'
import type { AppContext } from '../context'
import type { Member } from '../services/sessionService'
import { HttpError } from './HttpError'
import type { ViewName } from './views'

declare module 'express-serve-static-core' {
  interface Request {
    /** Set by the authentication middleware when the bearer token is valid. */
    member?: Member
    /** Set by an HTML form's handler, so that a refusal shows that form again instead of JSON. */
    errorViewName?: ViewName
  }
}

const idSchema = z.uuid().toLowerCase()

/** Returns the application's context. */
export const getContext = (req: Request): AppContext => req.app.locals.context

/** Returns the authenticated member, or throws a 401 error. */
export const getMember = (req: Request): Member => {
  if (!req.member) {
    throw new HttpError(401, 'SIGN_IN_REQUIRED')
  }
  return req.member
}

/** Returns the authenticated member's profile id, or throws a 401 error. */
export const getProfileId = (req: Request): string => getMember(req).profileId

/** Returns the caller's profile id, or null for a visitor. */
export const getViewerId = (req: Request): string | null => req.member?.profileId ?? null

/** Parses the route parameter `name` as a UUID. */
export const parseIdParam = (req: Request, name: string): string => idSchema.parse(req.params[name])

/** Returns the caller's IP address, as reported by the trusted proxies. */
export const getIpAddress = (req: Request): string => req.ip ?? 'unknown'
