import { reportSchema } from '@teledial/domain'
import type { Request, Response } from 'express'
import * as moderationService from '../services/moderationService'
import * as reportService from '../services/reportService'
import { getContext, getProfileId, parseIdParam } from '../utils/request'

/** Reports a car to the club's editors. */
export const reportCar = async (req: Request, res: Response): Promise<void> => {
  const report = reportSchema.parse(req.body)
  await reportService.reportCar(getContext(req), getProfileId(req), parseIdParam(req, 'carId'), report)
  res.status(201).end()
}

/** Hides a car. */
export const hideCar = async (req: Request, res: Response): Promise<void> => {
  await moderationService.hideCar(getContext(req), parseIdParam(req, 'carId'))
  res.sendStatus(204)
}

/** Hides a listing. */
export const hideListing = async (req: Request, res: Response): Promise<void> => {
  res.json(await moderationService.hideListing(getContext(req), parseIdParam(req, 'listingId')))
}
