import { z } from 'zod'
import type { AppContext } from '../context'
import * as mediaService from '../services/mediaService'

const payloadSchema = z.object({ storageKeys: z.array(z.uuid()) })

/** Deletes the files of the payload's storage keys, except those that have an upload row. */
export const deletePhotoFiles = (context: AppContext, payload: unknown): Promise<void> =>
  mediaService.deleteOrphanedFiles(context, payloadSchema.parse(payload).storageKeys)
