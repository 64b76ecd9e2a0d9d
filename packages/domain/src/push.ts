import { z } from 'zod'
import { createTextSchema } from './textFields'

export const PUSH_PLATFORMS = ['ios', 'android'] as const

export const pushTokenSchema = z.object({
  token: createTextSchema({ minLength: 1, maxLength: 512 }),
  platform: z.enum(PUSH_PLATFORMS),
})
export type PushTokenInput = z.output<typeof pushTokenSchema>

/** Identifies what a notification announces, and so the screen that a tap opens. */
export const pushDataSchema = z.union([
  z.object({ eventId: z.uuid() }),
  z.object({ carId: z.uuid(), listingId: z.uuid() }),
])
export type PushData = z.output<typeof pushDataSchema>

export interface PushMessage {
  title: string
  body: string
  data: PushData
}

export interface StoredPushMessage extends PushMessage {
  id: string
}
