import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@teledial/domain'
import type { RequestHandler } from 'express'
import multer, { MulterError } from 'multer'
import { HttpError } from '../utils/HttpError'

const parseMultipartBody = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1024 },
}).single('photo')

const convertUploadError = (error: unknown): HttpError =>
  error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new HttpError(413, 'PHOTO_TOO_LARGE', { field: 'photo', values: { limit: MAX_PHOTO_MEGABYTES } })
    : new HttpError(400, 'PHOTO_MISSING', { field: 'photo' })

/** Reads the multipart field `photo` into `req.file`. */
export const parsePhotoUpload: RequestHandler = (req, res, next) => {
  parseMultipartBody(req, res, (error: unknown) => next(error ? convertUploadError(error) : undefined))
}
