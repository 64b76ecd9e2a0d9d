import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@teledial/domain'
import type { RequestHandler } from 'express'
import multer from 'multer'
import { HttpError } from '../utils/HttpError'

const parseMultipartBody = multer({
  storage: multer.diskStorage({}),
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 },
}).single('photo')

const convertUploadError = (error: NodeJS.ErrnoException): HttpError => {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new HttpError(413, 'PHOTO_TOO_LARGE', { field: 'photo', values: { limit: MAX_PHOTO_MEGABYTES } })
  }
  return error.syscall
    ? new HttpError(503, 'STORAGE_UNAVAILABLE', { cause: error })
    : new HttpError(400, 'PHOTO_MISSING', { field: 'photo' })
}

/** Writes the multipart field `photo` to the temporary file `req.file`, which the handler must delete. */
export const parsePhotoUpload: RequestHandler = (req, res, next) => {
  parseMultipartBody(req, res, (error) => next(error ? convertUploadError(error) : undefined))
}
