import type { ServiceRecord, ServiceRecordInput } from '@teledial/domain'
import { and, desc, eq, getTableColumns, inArray, ne, type SQL, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { cars } from '../models/Car'
import { receiptPhotos } from '../models/ReceiptPhoto'
import { serviceRecords } from '../models/ServiceRecord'
import { uploads } from '../models/Upload'
import { runTransaction, type Transaction } from '../utils/database'
import { HttpError, requireFirstRow } from '../utils/HttpError'
import { serializePhoto, type StoredPhoto } from '../utils/renditions'
import { aggregateAsJson } from '../utils/sqlJson'
import { lockCar, matchOwnCar } from './carQueries'
import * as uploadService from './uploadService'

const MAX_RECORDS_PER_CAR = 1000

export interface ServiceRecordKey {
  ownerId: string
  carId: string
  recordId: string
}

const findServiceRecords = async ({ db, config }: AppContext, condition: SQL): Promise<ServiceRecord[]> => {
  const { createdAt, ...columns } = getTableColumns(serviceRecords)
  const rows = await db
    .select({
      ...columns,
      receipts: sql<StoredPhoto[]>`(
        select ${aggregateAsJson(uploadService.STORED_PHOTO_COLUMNS, receiptPhotos.position)}
        from ${receiptPhotos} join ${uploads} on ${eq(uploads.storageKey, receiptPhotos.storageKey)}
        where ${eq(receiptPhotos.serviceRecordId, serviceRecords.id)}
      )`,
    })
    .from(serviceRecords)
    .where(condition)
    .orderBy(desc(serviceRecords.serviceDate), desc(createdAt))
  return rows.map((row) => ({
    ...row,
    receipts: row.receipts.map((photo) => serializePhoto(config.PUBLIC_URL, photo)),
  }))
}

const assertHistoryHasCapacity = async (tx: Transaction, { carId, recordId }: ServiceRecordKey): Promise<void> => {
  const isOtherRecord = and(eq(serviceRecords.carId, carId), ne(serviceRecords.id, recordId))
  if ((await tx.$count(serviceRecords, isOtherRecord)) >= MAX_RECORDS_PER_CAR) {
    throw new HttpError(409, 'SERVICE_RECORD_LIMIT', { values: { limit: MAX_RECORDS_PER_CAR } })
  }
}

const replaceReceipts = async (
  tx: Transaction,
  { ownerId, recordId }: ServiceRecordKey,
  storageKeys: string[],
): Promise<void> => {
  const previousRows = await tx.delete(receiptPhotos).where(eq(receiptPhotos.serviceRecordId, recordId)).returning()
  const previousKeys = previousRows.map(({ storageKey }) => storageKey)
  await uploadService.claimUploads(tx, { ownerId, storageKeys, previousKeys, field: 'receiptStorageKeys' })
  if (storageKeys.length > 0) {
    await tx
      .insert(receiptPhotos)
      .values(storageKeys.map((storageKey, position) => ({ storageKey, serviceRecordId: recordId, position })))
  }
}

/** Deletes the receipt uploads of the service records that match `condition`. */
export const deleteReceipts = (tx: Transaction, condition: SQL | undefined): Promise<void> => {
  const receiptKeys = tx
    .select({ storageKey: receiptPhotos.storageKey })
    .from(receiptPhotos)
    .innerJoin(serviceRecords, eq(serviceRecords.id, receiptPhotos.serviceRecordId))
    .where(condition)
  return uploadService.deleteUploads(tx, inArray(uploads.storageKey, receiptKeys))
}

/** Lists the service history of the member's car, most recent work first. */
export const listServiceRecords = async (
  context: AppContext,
  ownerId: string,
  carId: string,
): Promise<ServiceRecord[]> => {
  requireFirstRow(await context.db.select({ id: cars.id }).from(cars).where(matchOwnCar(ownerId, carId)))
  return findServiceRecords(context, eq(serviceRecords.carId, carId))
}

/** Creates or replaces a service record of the member's car. */
export const saveServiceRecord = async (
  context: AppContext,
  key: ServiceRecordKey,
  { receiptStorageKeys, ...fields }: ServiceRecordInput,
): Promise<ServiceRecord> => {
  const { ownerId, carId, recordId } = key
  await runTransaction(context.db, async (tx) => {
    await lockCar(tx, matchOwnCar(ownerId, carId))
    await assertHistoryHasCapacity(tx, key)
    // The upsert returns no row when `recordId` belongs to another car.
    requireFirstRow(
      await tx
        .insert(serviceRecords)
        .values({ ...fields, id: recordId, carId })
        .onConflictDoUpdate({ target: serviceRecords.id, set: fields, setWhere: eq(serviceRecords.carId, carId) })
        .returning({ id: serviceRecords.id }),
    )
    await replaceReceipts(tx, key, receiptStorageKeys)
  })
  return requireFirstRow(await findServiceRecords(context, eq(serviceRecords.id, recordId)))
}

/** Deletes a service record of the member's car, with its receipts. */
export const deleteServiceRecord = (
  { db }: AppContext,
  { ownerId, carId, recordId }: ServiceRecordKey,
): Promise<void> =>
  runTransaction(db, async (tx) => {
    await lockCar(tx, matchOwnCar(ownerId, carId))
    const isRecord = and(eq(serviceRecords.id, recordId), eq(serviceRecords.carId, carId))
    await deleteReceipts(tx, isRecord)
    requireFirstRow(await tx.delete(serviceRecords).where(isRecord).returning({ id: serviceRecords.id }))
  })
