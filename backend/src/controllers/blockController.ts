import type { Request, Response } from 'express'
import { z } from 'zod'
import * as blockService from '../services/blockService'
import { getContext, getProfileId, parseIdParam } from '../utils/request'

const blockSchema = z.object({ profileId: z.uuid().toLowerCase() })

/** Sends the members that the authenticated member has blocked. */
export const listBlockedMembers = async (req: Request, res: Response): Promise<void> => {
  res.json({ items: await blockService.listBlockedMembers(getContext(req), getProfileId(req)) })
}

/** Blocks the member named in the body. */
export const blockMember = async (req: Request, res: Response): Promise<void> => {
  const { profileId } = blockSchema.parse(req.body)
  await blockService.blockMember(getContext(req), getProfileId(req), profileId)
  res.sendStatus(204)
}

/** Unblocks a member. */
export const unblockMember = async (req: Request, res: Response): Promise<void> => {
  await blockService.unblockMember(getContext(req), getProfileId(req), parseIdParam(req, 'profileId'))
  res.sendStatus(204)
}
