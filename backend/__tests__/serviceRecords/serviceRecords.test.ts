import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { serviceRecords } from '../../src/models/ServiceRecord'
import { sendBehindLock } from '../support/database'
import {
  createCar,
  createMember,
  createServiceRecord,
  createUpload,
  runConcurrently,
  SERVICE_RECORD_INPUT,
} from '../support/factories'
import { runQueuedJobs } from '../support/jobs'
import { fetchItems, fetchMedia, listPhotoFiles, listSortedStatuses, updateCar } from '../support/requests'
import { api, context } from '../support/testServer'

let car

beforeEach(async () => {
  car = await createCar({ photoCount: 1 })
})

const getHistoryPath = () => `/api/me/cars/${car.id}/service-records`

const saveRecord = (fields, recordId = randomUUID()) =>
  api
    .put(`${getHistoryPath()}/${recordId}`)
    .set(car.owner.authHeader)
    .send({ ...SERVICE_RECORD_INPUT, ...fields })

const saveReceipts = (photos, recordId) =>
  saveRecord({ receiptStorageKeys: photos.map((photo) => photo.storageKey) }, recordId)

const deleteRecord = (record) => api.delete(`${getHistoryPath()}/${record.id}`).set(car.owner.authHeader)

describe('a service record', () => {
  it('is stored with every field', async () => {
    const id = randomUUID()
    const fields = {
      serviceDate: '2023-06-30',
      workTypes: ['timingBelt', 'waterPump'],
      mileage: 86500,
      garageName: 'Transaxle Works',
      costPence: 125050,
      notes: 'Tensioner rebuilt.',
    }

    const response = await saveRecord(fields, id)

    expect(response.body).toEqual({ ...fields, id, carId: car.id, receipts: [] })
  })

  it('is listed under its own car, most recent work first', async () => {
    const recentRecord = await createServiceRecord(car, { serviceDate: '2024-01-01' })
    const oldRecord = await createServiceRecord(car, { serviceDate: '1999-01-01' })
    await createServiceRecord(await createCar({ owner: car.owner }))

    expect(await fetchItems(getHistoryPath(), car.owner)).toEqual([recentRecord, oldRecord])
  })

  it('is replaced by a second request with its id', async () => {
    const { body: record } = await saveRecord({ mileage: 1000, garageName: 'Transaxle Works' })

    await saveRecord({ mileage: 2000 }, record.id)

    expect(await fetchItems(getHistoryPath(), car.owner)).toEqual([{ ...record, mileage: 2000, garageName: null }])
  })

  it('can be deleted', async () => {
    await deleteRecord(await createServiceRecord(car)).expect(204)

    expect(await fetchItems(getHistoryPath(), car.owner)).toEqual([])
  })

  it.each([
    ['serviceDate', '2090-01-01'],
    ['serviceDate', '0000-01-01'],
    ['serviceDate', '2023-02-29'],
    ['workTypes', []],
    ['workTypes', ['respray']],
    ['costPence', -1],
    ['costPence', 2 ** 31],
    ['mileage', 1_000_000],
  ])('gets a field error for %s=%j', async (field, value) => {
    const response = await saveRecord({ [field]: value }).expect(400)

    expect(Object.keys(response.body.fieldErrors)).toEqual([field])
  })

  it.each([
    ['replaced', (record) => saveRecord({}, record.id)],
    ['deleted', deleteRecord],
  ])('of another member cannot be %s through the path of an own car', async (_name, sendRequest) => {
    const otherRecord = await createServiceRecord(await createCar())

    expect((await sendRequest(otherRecord)).status).toBe(404)
  })

  it('gets 409 when the car has 1,000', async () => {
    await context.db.insert(serviceRecords).values(Array(999).fill({ ...SERVICE_RECORD_INPUT, carId: car.id }))
    await saveRecord({}).expect(200)

    expect(await saveRecord({})).toMatchObject({ status: 409, body: { code: 'SERVICE_RECORD_LIMIT' } })
  })
})

describe('receipts', () => {
  it('keep their order, up to four', async () => {
    const photos = await runConcurrently(4, () => createUpload(car.owner))

    expect((await saveReceipts(photos)).body.receipts).toEqual(photos)
  })

  it('are served only to the owner, even on a public car', async () => {
    const [{ url }] = (await createServiceRecord(car)).receipts

    expect((await fetchMedia(url, car.owner)).status).toBe(200)
    expect((await fetchMedia(url, await createMember({ role: 'editor' }))).status).toBe(404)
    expect((await fetchMedia(url)).status).toBe(404)
  })

  it.each([
    ['five photos', () => runConcurrently(5, () => createUpload(car.owner))],
    ['an upload of another member', async () => [await createUpload(await createMember())]],
    ['a photo of the car', () => car.photos],
    ['a receipt of another record', async () => (await createServiceRecord(car)).receipts],
  ])('cannot be %s', async (_name, getPhotos) => {
    const response = await saveReceipts(await getPhotos()).expect(400)

    expect(Object.keys(response.body.fieldErrors)).toEqual(['receiptStorageKeys'])
  })

  it('cannot become a public photo through a concurrent request', async () => {
    const photo = await createUpload(car.owner)
    const secondCar = await createCar({ owner: car.owner })

    const responses = await sendBehindLock(sql`select from uploads for update`, [
      saveReceipts([photo]),
      updateCar(secondCar, { photoStorageKeys: [photo.storageKey] }),
    ])

    expect(listSortedStatuses(responses)).toEqual([200, 400])
  })

  it.each([
    ['removed from their record', (record) => saveReceipts([], record.id)],
    ['their record is deleted', deleteRecord],
  ])('lose their files when %s', async (_name, sendRequest) => {
    const record = await createServiceRecord(car)

    await sendRequest(record)
    await runQueuedJobs()

    expect(await listPhotoFiles(record.receipts[0])).toEqual([])
  })
})
