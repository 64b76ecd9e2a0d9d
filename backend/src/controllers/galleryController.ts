import { galleryFiltersSchema } from '@teledial/domain'
import type { Request, Response } from 'express'
import * as carDetailService from '../services/carDetailService'
import * as galleryService from '../services/galleryService'
import { galleryCursorSchema } from '../utils/galleryCursor'
import { getContext, getViewerId, parseIdParam } from '../utils/request'

const galleryQuerySchema = galleryFiltersSchema.extend({ cursor: galleryCursorSchema.optional() })

/** Sends one filtered page of the gallery. */
export const getGalleryPage = async (req: Request, res: Response): Promise<void> => {
  const query = galleryQuerySchema.parse(req.query)
  res.json(await galleryService.getGalleryPage(getContext(req), getViewerId(req), query))
}

/** Sends the public detail of one car. An owner can read a private car here, so no HTTP cache may store it. */
export const getCarDetail = async (req: Request, res: Response): Promise<void> => {
  const car = await carDetailService.getCarDetail(getContext(req), getViewerId(req), parseIdParam(req, 'carId'))
  res.set('Cache-Control', 'no-store').json(car)
}
