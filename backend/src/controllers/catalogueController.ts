import type { Request, Response } from 'express'
import * as catalogueService from '../services/catalogueService'
import { getContext } from '../utils/request'

/** Sends the whole catalogue. */
export const listModels = async (req: Request, res: Response): Promise<void> => {
  res.json({ items: await catalogueService.listModels(getContext(req)) })
}
