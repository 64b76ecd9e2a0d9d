import { accountDeletionSchema, profileUpdateSchema } from '@teledial/domain'
import type { Request, Response } from 'express'
import * as accountService from '../services/accountService'
import * as exportService from '../services/exportService'
import * as profileService from '../services/profileService'
import { getContext, getMember, getProfileId } from '../utils/request'

/** Sends the authenticated member's profile. */
export const getProfile = async (req: Request, res: Response): Promise<void> => {
  res.json(await profileService.getProfile(getContext(req), getProfileId(req)))
}

/** Updates the profile fields present in the body. */
export const updateProfile = async (req: Request, res: Response): Promise<void> => {
  const update = profileUpdateSchema.parse(req.body)
  res.json(await profileService.updateProfile(getContext(req), getProfileId(req), update))
}

/** Sends everything stored about the authenticated member. */
export const exportMemberData = async (req: Request, res: Response): Promise<void> => {
  res.json(await exportService.exportMemberData(getContext(req), getMember(req)))
}

/** Deletes the authenticated member's account once the body confirms it. */
export const deleteAccount = async (req: Request, res: Response): Promise<void> => {
  accountDeletionSchema.parse(req.body)
  await accountService.deleteAccount(getContext(req), getMember(req).authUserId)
  res.sendStatus(204)
}
