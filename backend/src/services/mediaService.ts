import { and, eq, or, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { cars } from '../models/Car'
import { carPhotos } from '../models/CarPhoto'
import { uploads } from '../models/Upload'
import { requireFirstRow } from '../utils/HttpError'
import { getPreparedQuery } from '../utils/preparedQueries'
import type { RenditionName } from '../utils/renditions'
import { isCarVisible } from './carVisibility'

/** Returns the file path of a rendition that `viewerId` owns or that belongs to a visible car. */
export const getRenditionPath = async (
  { db, photoStorage }: AppContext,
  viewerId: string | null,
  storageKey: string,
  renditionName: RenditionName,
): Promise<string> => {
  const query = getPreparedQuery(db, 'findVisibleUpload', () =>
    db
      .select({ storageKey: uploads.storageKey })
      .from(uploads)
      .leftJoin(carPhotos, eq(carPhotos.storageKey, uploads.storageKey))
      .leftJoin(cars, eq(cars.id, carPhotos.carId))
      .where(
        and(
          eq(uploads.storageKey, sql.placeholder('storageKey')),
          or(eq(uploads.ownerId, sql.placeholder('viewerId')), isCarVisible),
        ),
      ),
  )
  const upload = requireFirstRow(await query.execute({ storageKey, viewerId }))
  return photoStorage.getFilePath(upload.storageKey, renditionName)
}

/** Deletes the files of each of `storageKeys` that has no upload row. */
export const deleteOrphanedFiles = async ({ db, photoStorage }: AppContext, storageKeys: string[]): Promise<void> => {
  for (const storageKey of storageKeys) {
    if ((await db.$count(uploads, eq(uploads.storageKey, storageKey))) === 0) {
      await photoStorage.deleteFiles(storageKey)
    }
  }
}
