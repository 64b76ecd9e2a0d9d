import { codeRequestSchema, codeVerificationSchema } from '@teledial/domain'
import type { Request, Response } from 'express'
import * as sessionService from '../services/sessionService'
import * as signInCodeService from '../services/signInCodeService'
import { getContext, getIpAddress, getMember } from '../utils/request'

/** Mails a one-time code. The response is the same whether or not the address has an account. */
export const sendCode = async (req: Request, res: Response): Promise<void> => {
  const { email } = codeRequestSchema.parse(req.body)
  await signInCodeService.sendCode(getContext(req), email, getIpAddress(req))
  res.sendStatus(204)
}

/** Exchanges a one-time code for a session token. */
export const signInWithCode = async (req: Request, res: Response): Promise<void> => {
  const verification = codeVerificationSchema.parse(req.body)
  res.json(await sessionService.signInWithCode(getContext(req), verification))
}

/** Revokes the request's session token. */
export const deleteCurrentSession = async (req: Request, res: Response): Promise<void> => {
  await sessionService.deleteSession(getContext(req), getMember(req).sessionId)
  res.sendStatus(204)
}
