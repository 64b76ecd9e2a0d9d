import { carInputSchema } from '@teledial/domain'
import type { Request, Response } from 'express'
import * as garageService from '../services/garageService'
import { getContext, getProfileId, parseIdParam } from '../utils/request'

/** Sends the authenticated member's cars. */
export const listOwnCars = async (req: Request, res: Response): Promise<void> => {
  res.json({ items: await garageService.listOwnCars(getContext(req), getProfileId(req)) })
}

/** Creates or replaces a car under an id that the app generated. */
export const saveOwnCar = async (req: Request, res: Response): Promise<void> => {
  const input = carInputSchema.parse(req.body)
  res.json(await garageService.saveOwnCar(getContext(req), getProfileId(req), parseIdParam(req, 'carId'), input))
}

/** Deletes one of the authenticated member's cars. */
export const deleteOwnCar = async (req: Request, res: Response): Promise<void> => {
  await garageService.deleteOwnCar(getContext(req), getProfileId(req), parseIdParam(req, 'carId'))
  res.sendStatus(204)
}
