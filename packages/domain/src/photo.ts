import { z } from 'zod'

export const MAX_PHOTO_MEGABYTES = 10
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
export const PHOTO_LONG_EDGE_PIXELS = 2000

export interface Photo {
  storageKey: string
  /** The JPEG of `width` by `height` pixels. */
  url: string
  mediumUrl: string
  thumbnailUrl: string
  width: number
  height: number
}

/** Creates a schema for an ordered list of at most `maxCount` distinct uploads. */
export const createStorageKeysSchema = (maxCount: number): z.ZodType<string[], string[]> =>
  z
    .array(z.uuid('One of these photos is no longer available. Remove it and add it again.').toLowerCase())
    .max(maxCount, `Add up to ${maxCount} photos.`)
    .refine((storageKeys) => new Set(storageKeys).size === storageKeys.length, 'Add each photo only once.')
