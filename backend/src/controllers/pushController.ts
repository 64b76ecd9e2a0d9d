import { pushTokenSchema } from '@teledial/domain'
import type { Request, Response } from 'express'
import * as pushService from '../services/pushService'
import { getContext, getMember, parseIdParam } from '../utils/request'

/** Registers the device's push token for the request's session. */
export const registerPushToken = async (req: Request, res: Response): Promise<void> => {
  await pushService.registerPushToken(getContext(req), getMember(req), pushTokenSchema.parse(req.body))
  res.sendStatus(204)
}

/** Sends the messages waiting for the session's device. */
export const listPendingMessages = async (req: Request, res: Response): Promise<void> => {
  res.json({ items: await pushService.listPendingMessages(getContext(req), getMember(req).sessionId) })
}

/** Acknowledges a message so that it is not sent again. */
export const acknowledgeMessage = async (req: Request, res: Response): Promise<void> => {
  await pushService.acknowledgeMessage(getContext(req), getMember(req).sessionId, parseIdParam(req, 'messageId'))
  res.sendStatus(204)
}
