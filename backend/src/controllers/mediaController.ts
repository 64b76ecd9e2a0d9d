import type { Request, Response } from 'express'
import { z } from 'zod'
import * as mediaService from '../services/mediaService'
import { HttpError } from '../utils/HttpError'
import { RENDITION_NAMES } from '../utils/renditions'
import { getContext, getViewerId } from '../utils/request'

const mediaParamsSchema = z.object({ storageKey: z.uuid(), renditionName: z.enum(RENDITION_NAMES) })

/** Sends a photo rendition that the caller may see. Shared caches must not store it, since visibility can change. */
export const sendRendition = async (req: Request, res: Response): Promise<void> => {
  const params = mediaParamsSchema.safeParse(req.params)
  if (!params.success) {
    throw new HttpError(404, 'NOT_FOUND')
  }
  const { storageKey, renditionName } = params.data
  const filePath = await mediaService.getRenditionPath(getContext(req), getViewerId(req), storageKey, renditionName)
  // MEDIA_DIRECTORY may have a segment that starts with a dot.
  res.sendFile(filePath, { dotfiles: 'allow', headers: { 'Cache-Control': 'private, max-age=86400' } })
}
