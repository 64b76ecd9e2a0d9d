import { rm } from 'node:fs/promises'
import type { Request, Response } from 'express'
import * as uploadService from '../services/uploadService'
import { HttpError } from '../utils/HttpError'
import { getContext, getProfileId } from '../utils/request'

/** Stores an uploaded photo for the authenticated member to attach later. */
export const uploadPhoto = async (req: Request, res: Response): Promise<void> => {
  if (!req.file) {
    throw new HttpError(400, 'PHOTO_MISSING', { field: 'photo' })
  }
  const { path: temporaryPath } = req.file
  const photo = await uploadService
    .createUploadFromFile(getContext(req), getProfileId(req), temporaryPath)
    .finally(() => rm(temporaryPath, { force: true }))
  res.status(201).json(photo)
}
