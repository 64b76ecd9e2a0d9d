import { z } from 'zod'
import { createTextSchema } from './textFields'

export const ROLES = ['member', 'editor'] as const

export const MIN_DISPLAY_NAME_LENGTH = 2
export const MAX_DISPLAY_NAME_LENGTH = 40

export interface Profile {
  id: string
  email: string
  /** Null until the member completes the first sign-in. */
  displayName: string | null
  region: string | null
  role: (typeof ROLES)[number]
  notifyEvents: boolean
  notifyListings: boolean
  termsAccepted: boolean
  isSuspended: boolean
  /** The club's address for questions about moderation. */
  supportEmail: string
  createdAt: string
}

/** The part of a profile that other people can see. */
export interface PublicProfile {
  id: string
  displayName: string
}

const displayNameSchema = createTextSchema({
  minLength: MIN_DISPLAY_NAME_LENGTH,
  maxLength: MAX_DISPLAY_NAME_LENGTH,
  requiredMessage: `Enter a name of at least ${MIN_DISPLAY_NAME_LENGTH} characters.`,
})

const regionSchema = createTextSchema({ maxLength: 60 })
  .nullable()
  .transform((region) => region || null)

const TERMS_MESSAGE = 'Accept the terms to continue.'

const termsAcceptedSchema = z.boolean(TERMS_MESSAGE).refine((isAccepted) => isAccepted, TERMS_MESSAGE)

export const profileDetailsSchema = z.object({ displayName: displayNameSchema, region: regionSchema })

export const onboardingSchema = z.object({ displayName: displayNameSchema, termsAccepted: termsAcceptedSchema })

export const profileUpdateSchema = profileDetailsSchema
  .extend({ notifyEvents: z.boolean(), notifyListings: z.boolean(), termsAccepted: termsAcceptedSchema })
  .partial()
export type ProfileUpdate = z.output<typeof profileUpdateSchema>

export const accountDeletionSchema = z.object({
  confirmation: z
    .string('Type DELETE to confirm.')
    .trim()
    .regex(/^DELETE$/, 'Type DELETE, in capitals, to confirm.'),
})
export type AccountDeletionInput = z.output<typeof accountDeletionSchema>

/** Returns whether the member has chosen a display name and accepted the terms. */
export const isProfileComplete = (profile: Pick<Profile, 'displayName' | 'termsAccepted'>): boolean =>
  profile.displayName !== null && profile.termsAccepted
