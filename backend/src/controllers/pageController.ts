import { accountDeletionSchema, codeRequestSchema, codeVerificationSchema } from '@teledial/domain'
import type { Request, RequestHandler, Response } from 'express'
import * as accountService from '../services/accountService'
import * as signInCodeService from '../services/signInCodeService'
import { getContext, getIpAddress } from '../utils/request'
import { sendPage, type ViewName } from '../utils/views'

const deletionFormSchema = codeVerificationSchema.extend(accountDeletionSchema.shape)

/** Creates a handler that sends the page `viewName`. */
export const createPageHandler =
  (viewName: ViewName): RequestHandler =>
  (req, res) =>
    sendPage(req, res, viewName)

/** Mails a one-time code and sends the form that takes it. */
export const sendDeletionCode = async (req: Request, res: Response): Promise<void> => {
  req.errorViewName = 'deleteAccount'
  const { email } = codeRequestSchema.parse(req.body)
  await signInCodeService.sendCode(getContext(req), email, getIpAddress(req))
  sendPage(req, res, 'confirmDeletion', { form: { email } })
}

/** Deletes the account whose address the submitted code proves. */
export const confirmDeletion = async (req: Request, res: Response): Promise<void> => {
  req.errorViewName = 'confirmDeletion'
  const verification = deletionFormSchema.parse(req.body)
  const hadAccount = await accountService.deleteAccountWithCode(getContext(req), verification)
  sendPage(req, res, 'accountDeleted', { hadAccount })
}
