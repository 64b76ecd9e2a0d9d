import { serviceRecordInputSchema } from '@teledial/domain'
import type { Request, Response } from 'express'
import * as serviceRecordService from '../services/serviceRecordService'
import { getContext, getProfileId, parseIdParam } from '../utils/request'

const parseRecordKey = (req: Request): serviceRecordService.ServiceRecordKey => ({
  ownerId: getProfileId(req),
  carId: parseIdParam(req, 'carId'),
  recordId: parseIdParam(req, 'recordId'),
})

/** Sends the service history of one of the authenticated member's cars. */
export const listServiceRecords = async (req: Request, res: Response): Promise<void> => {
  const carId = parseIdParam(req, 'carId')
  res.json({ items: await serviceRecordService.listServiceRecords(getContext(req), getProfileId(req), carId) })
}

/** Creates or replaces a service record under an id that the app generated. */
export const saveServiceRecord = async (req: Request, res: Response): Promise<void> => {
  const input = serviceRecordInputSchema.parse(req.body)
  res.json(await serviceRecordService.saveServiceRecord(getContext(req), parseRecordKey(req), input))
}

/** Deletes a service record. */
export const deleteServiceRecord = async (req: Request, res: Response): Promise<void> => {
  await serviceRecordService.deleteServiceRecord(getContext(req), parseRecordKey(req))
  res.sendStatus(204)
}
