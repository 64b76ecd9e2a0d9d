import type { Request, Response } from 'express'
import * as uploadService from '../services/uploadService'
import { HttpError } from '../utils/HttpError'
import { getContext, getProfileId } from '../utils/request'

/** Stores an uploaded photo for the authenticated member to attach later. */
export const uploadPhoto = async (req: Request, res: Response): Promise<void> => {
  if (!req.file) {
    throw new HttpError(400, 'PHOTO_MISSING', { field: 'photo' })
  }
  res.status(201).json(await uploadService.createUpload(getContext(req), getProfileId(req), req.file.buffer))
}
