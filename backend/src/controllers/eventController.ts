import type { Request, Response } from 'express'
import * as eventService from '../services/eventService'
import { getContext } from '../utils/request'

/** Sends the upcoming events. */
export const listEvents = async (req: Request, res: Response): Promise<void> => {
  res.json({ items: await eventService.listUpcomingEvents(getContext(req)) })
}
