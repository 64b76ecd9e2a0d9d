import { z } from 'zod'
import { emailSchema } from './contact'
import type { Profile } from './profile'
import { normalizeTypedCode } from './typedText'

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10

const CODE_MESSAGE = 'Enter the six digits from the e-mail.'

const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite(normalizeTypedCode)
  .refine((code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code), CODE_MESSAGE)

export const codeRequestSchema = z.object({ email: emailSchema })
export type CodeRequest = z.output<typeof codeRequestSchema>

export const codeVerificationSchema = codeRequestSchema.extend({ code: signInCodeSchema })
export type CodeVerification = z.output<typeof codeVerificationSchema>

export interface Session {
  token: string
  profile: Profile
}
