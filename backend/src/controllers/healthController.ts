import type { Request, Response } from 'express'
import * as healthService from '../services/healthService'
import { getContext } from '../utils/request'

/** Responds 200 when the database answers. */
export const checkHealth = async (req: Request, res: Response): Promise<void> => {
  await healthService.assertDatabaseResponds(getContext(req))
  res.set('Cache-Control', 'no-store').json({ status: 'ok' })
}
