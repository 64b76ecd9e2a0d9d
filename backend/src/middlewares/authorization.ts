import { isProfileComplete } from '@teledial/domain'
import type { RequestHandler } from 'express'
import { HttpError } from '../utils/HttpError'
import { getContext, getMember } from '../utils/request'

/** Responds 403 to a suspended member. */
export const rejectSuspendedMember: RequestHandler = (req, _res, next) => {
  if (getMember(req).isSuspended) {
    throw new HttpError(403, 'ACCOUNT_SUSPENDED', { values: { supportEmail: getContext(req).config.SUPPORT_EMAIL } })
  }
  next()
}

/** Responds 403 until the member has chosen a display name and accepted the terms. */
export const requireCompleteProfile: RequestHandler = (req, _res, next) => {
  if (!isProfileComplete(getMember(req))) {
    throw new HttpError(403, 'PROFILE_INCOMPLETE')
  }
  next()
}

/** Responds 403 unless the member is an editor who is not suspended. */
export const requireEditor: RequestHandler = (req, _res, next) => {
  const { role, isSuspended } = getMember(req)
  if (role !== 'editor' || isSuspended) {
    throw new HttpError(403, 'EDITOR_REQUIRED')
  }
  next()
}
