import { z } from 'zod'

export interface Passkey {
  id: string
  createdAt: string
  lastUsedAt: string | null
}

const base64UrlSchema = z.string().regex(/^[\w-]+={0,2}$/)

const credentialSchema = z.object({
  id: base64UrlSchema.max(1400),
  rawId: base64UrlSchema,
  type: z.literal('public-key').default('public-key'),
  clientExtensionResults: z.object({}).default({}),
})

/** The WebAuthn `RegistrationResponseJSON` fields that the server verifies. */
export const passkeyRegistrationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
})
export type PasskeyRegistration = z.output<typeof passkeyRegistrationSchema>

/** The WebAuthn `AuthenticationResponseJSON` fields that the server verifies. */
export const passkeyAssertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
    userHandle: base64UrlSchema.optional(),
  }),
})
export type PasskeyAssertion = z.output<typeof passkeyAssertionSchema>
