import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import type { Photo } from '@teledial/domain'
import { and, eq, inArray, lt, type SQL, sql } from 'drizzle-orm'
import createLimiter from 'p-limit'
import type { AppContext } from '../context'
import { carPhotos } from '../models/CarPhoto'
import { receiptPhotos } from '../models/ReceiptPhoto'
import { uploads } from '../models/Upload'
import { runTransaction, type Transaction } from '../utils/database'
import { HttpError } from '../utils/HttpError'
import { enqueueJob } from '../utils/jobQueue'
import { createRenditions, serializePhoto, type StoredPhoto } from '../utils/renditions'
import { addToNow, subtractFromNow } from '../utils/sqlTime'
import * as rateLimitService from './rateLimitService'

interface UploadClaim {
  ownerId: string
  storageKeys: string[]
  /** The uploads that the caller has just detached from the same car or service record. */
  previousKeys: string[]
  /** The request field that a refusal belongs to. */
  field: string
}

export const STORED_PHOTO_COLUMNS = { storageKey: uploads.storageKey, width: uploads.width, height: uploads.height }

const limitFilesInMemory = createLimiter(2)

const isUnattached = sql`(
  not exists (select from ${carPhotos} where ${carPhotos.storageKey} = ${uploads.storageKey})
  and not exists (select from ${receiptPhotos} where ${receiptPhotos.storageKey} = ${uploads.storageKey})
)`

/** Stores the renditions of an uploaded image, and then its row, so that no row ever lacks its files. */
export const createUpload = async (context: AppContext, ownerId: string, content: Buffer): Promise<Photo> => {
  const { db, config, photoStorage } = context
  await rateLimitService.consumePoint(context, 'UPLOAD_LIMIT', ownerId)
  const { files, width, height } = await createRenditions(content)
  const photo = { storageKey: randomUUID(), width, height }

  // If the process dies before the insert, this job deletes the files. It leaves them once the row exists.
  await enqueueJob(db, 'deletePhotoFiles', {
    payload: { storageKeys: [photo.storageKey] },
    runAt: addToNow(1, 'hours'),
  })
  await photoStorage.saveFiles(photo.storageKey, files).catch((error: unknown) => {
    throw new HttpError(503, 'STORAGE_UNAVAILABLE', { cause: error })
  })
  await db.insert(uploads).values({ ...photo, ownerId })
  return serializePhoto(config.PUBLIC_URL, photo)
}

/** Calls `createUpload` with the content of `filePath`, which stays on disk while other uploads are processed. */
export const createUploadFromFile = (context: AppContext, ownerId: string, filePath: string): Promise<Photo> =>
  limitFilesInMemory(async () => createUpload(context, ownerId, await readFile(filePath)))

/** Deletes the uploads that match `condition` and enqueues the deletion of their files. */
export const deleteUploads = async (tx: Transaction, condition: SQL): Promise<void> => {
  const rows = await tx.delete(uploads).where(condition).returning({ storageKey: uploads.storageKey })
  if (rows.length > 0) {
    await enqueueJob(tx, 'deletePhotoFiles', { payload: { storageKeys: rows.map(({ storageKey }) => storageKey) } })
  }
}

// A statement that waits for a lock keeps its old snapshot, so the attachment check must be a later statement.
const lockUploads = async (tx: Transaction, condition: SQL | undefined): Promise<void> => {
  await tx
    .select({ storageKey: uploads.storageKey })
    .from(uploads)
    .where(condition)
    .orderBy(uploads.storageKey)
    .for('update')
}

/** Locks and returns the member's unattached uploads `storageKeys` in order, and deletes the other `previousKeys`. */
export const claimUploads = async (
  tx: Transaction,
  { ownerId, storageKeys, previousKeys, field }: UploadClaim,
): Promise<StoredPhoto[]> => {
  const isRequested = and(inArray(uploads.storageKey, storageKeys), eq(uploads.ownerId, ownerId))
  await lockUploads(tx, isRequested)
  const photos = await tx.select(STORED_PHOTO_COLUMNS).from(uploads).where(and(isRequested, isUnattached))
  if (photos.length !== storageKeys.length) {
    throw new HttpError(400, 'PHOTO_UNAVAILABLE', { field })
  }

  const removedKeys = previousKeys.filter((storageKey) => !storageKeys.includes(storageKey))
  await deleteUploads(tx, inArray(uploads.storageKey, removedKeys))
  return photos.sort((first, second) => storageKeys.indexOf(first.storageKey) - storageKeys.indexOf(second.storageKey))
}

/** Deletes the uploads that are over a day old and attached to nothing. */
export const deleteUnattachedUploads = ({ db }: AppContext): Promise<void> =>
  runTransaction(db, async (tx) => {
    const isAbandoned = sql`${lt(uploads.createdAt, subtractFromNow(1, 'days'))} and ${isUnattached}`
    await lockUploads(tx, isAbandoned)
    await deleteUploads(tx, isAbandoned)
  })
