import type { Request, Response } from 'express'
import * as advertService from '../services/advertService'
import { getContext } from '../utils/request'

/** Sends the current adverts. */
export const listAdverts = async (req: Request, res: Response): Promise<void> => {
  res.json({ items: await advertService.listCurrentAdverts(getContext(req)) })
}
