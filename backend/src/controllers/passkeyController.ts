import { passkeyAssertionSchema, passkeyRegistrationSchema } from '@teledial/domain'
import type { Request, Response } from 'express'
import * as passkeyChallengeService from '../services/passkeyChallengeService'
import * as passkeyService from '../services/passkeyService'
import { getContext, getIpAddress, getMember, parseIdParam } from '../utils/request'

/** Sends WebAuthn request options. */
export const createSignInOptions = async (req: Request, res: Response): Promise<void> => {
  res.json(await passkeyChallengeService.createSignInOptions(getContext(req), getIpAddress(req)))
}

/** Exchanges a WebAuthn assertion for a session token. */
export const signInWithPasskey = async (req: Request, res: Response): Promise<void> => {
  const assertion = passkeyAssertionSchema.parse(req.body)
  res.json(await passkeyService.signInWithPasskey(getContext(req), assertion))
}

/** Sends WebAuthn creation options for the authenticated member. */
export const createRegistrationOptions = async (req: Request, res: Response): Promise<void> => {
  res.json(await passkeyChallengeService.createRegistrationOptions(getContext(req), getMember(req)))
}

/** Stores a new passkey for the authenticated member. */
export const registerPasskey = async (req: Request, res: Response): Promise<void> => {
  const registration = passkeyRegistrationSchema.parse(req.body)
  res.status(201).json(await passkeyService.registerPasskey(getContext(req), getMember(req).authUserId, registration))
}

/** Sends the authenticated member's passkeys. */
export const listPasskeys = async (req: Request, res: Response): Promise<void> => {
  res.json({ items: await passkeyService.listPasskeys(getContext(req), getMember(req).authUserId) })
}

/** Deletes one of the authenticated member's passkeys. */
export const deletePasskey = async (req: Request, res: Response): Promise<void> => {
  await passkeyService.deletePasskey(getContext(req), getMember(req).authUserId, parseIdParam(req, 'passkeyId'))
  res.sendStatus(204)
}
