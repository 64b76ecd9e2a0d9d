import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { runSql, sendBehindLock } from '../support/database'
import {
  buildCarInput,
  createActiveListing,
  createCar,
  createMember,
  createServiceRecord,
  createUpload,
  getModelId,
  runConcurrently,
} from '../support/factories'
import {
  deleteCar,
  fetchItems,
  findGalleryCar,
  findOwnCar,
  listIds,
  listSortedStatuses,
  saveCar,
  updateCar,
} from '../support/requests'

const getColourId = async (modelSlug) =>
  (await runSql('select id from model_colours where model_id = $1', [await getModelId(modelSlug)]))[0].id

const buildFieldRefusal = (field) => ({ status: 400, body: { fieldErrors: { [field]: expect.any(String) } } })

describe('PUT /api/me/cars/:carId', () => {
  it('creates a car with every field under the id that the app chose', async () => {
    const carId = randomUUID()
    const fields = {
      transmission: 'manual',
      chassisNo: 'WP0ZZZ92ZKS840001',
      colourId: await getColourId('928-s4'),
      mileage: 86500,
      notes: 'Two owners.\nFull history.',
    }

    const response = await saveCar(await createMember(), carId, await buildCarInput(fields))

    expect(response.body).toMatchObject({ ...fields, id: carId, year: 1989, photos: [], listing: null })
  })

  it('creates one car when the request is sent twice at once', async () => {
    const member = await createMember()
    const carId = randomUUID()
    const input = await buildCarInput({ photoStorageKeys: [(await createUpload(member)).storageKey] })

    await runConcurrently(2, () => saveCar(member, carId, input).expect(200))

    expect(listIds(await fetchItems('/api/me/cars', member))).toEqual([carId])
  })

  it('clears an optional field that the replacement omits', async () => {
    const car = await createCar({ mileage: 1000, colourText: 'Teal', notes: 'Garaged.' })

    const response = await saveCar(car.owner, car.id, await buildCarInput())

    expect(response.body).toMatchObject({ mileage: null, colourText: null, notes: '', createdAt: car.createdAt })
  })

  it.each([
    ['year', 1987, 1987],
    ['year', 1991, 1991],
    ['mileage', 0, 0],
    ['mileage', '999,999', 999999],
  ])('accepts %s=%j', async (field, value, expectedValue) => {
    const response = await updateCar(await createCar(), { [field]: value })

    expect(response.body[field]).toBe(expectedValue)
  })

  it.each([
    ['an unknown model', 'modelId', randomUUID()],
    ['a year before the model', 'year', 1986],
    ['a year after the model', 'year', 1992],
    ['a negative mileage', 'mileage', -1],
    ['a mileage of a million', 'mileage', 1_000_000],
    ['an unknown gearbox', 'transmission', 'tiptronic'],
    ['2,001 characters of notes', 'notes', 'x'.repeat(2001)],
    ['an unknown upload', 'photoStorageKeys', [randomUUID()]],
  ])('returns a field error for %s', async (_name, field, value) => {
    const response = await updateCar(await createCar(), { [field]: value })

    expect(response).toMatchObject(buildFieldRefusal(field))
  })

  it('refuses a colour of another model', async () => {
    const response = await updateCar(await createCar(), { colourId: await getColourId('928-gts') })

    expect(response).toMatchObject(buildFieldRefusal('colourId'))
  })

  it('refuses a listed colour together with a typed one', async () => {
    const response = await updateCar(await createCar(), { colourId: await getColourId('928-s4'), colourText: 'Teal' })

    expect(response).toMatchObject(buildFieldRefusal('colourText'))
  })

  it('changes nothing when it refuses', async () => {
    const car = await createCar({ photoCount: 1 })

    await updateCar(car, { year: 1990, photoStorageKeys: [randomUUID()] }).expect(400)

    expect(await findOwnCar(car)).toMatchObject({ year: 1989, photos: car.photos })
  })
})

describe('the photos of a car', () => {
  it('can be reordered, and the first is the cover', async () => {
    const car = await createCar({ photoCount: 8 })

    const response = await updateCar(car, { photoStorageKeys: car.input.photoStorageKeys.toReversed() })

    expect(response.body.photos).toEqual(car.photos.toReversed())
    expect((await findGalleryCar(car)).coverPhoto).toEqual(car.photos.at(-1))
  })

  it.each([
    ['a ninth photo', 8, (car) => createUpload(car.owner)],
    ['the same photo twice', 1, (car) => car.photos[0]],
    ['an upload of another member', 0, async () => createUpload(await createMember())],
    ['a photo of another car', 0, async ({ owner }) => (await createCar({ owner, photoCount: 1 })).photos[0]],
    ['a receipt', 0, async (car) => (await createServiceRecord(car)).receipts[0]],
  ])('cannot include %s', async (_name, photoCount, getExtraPhoto) => {
    const car = await createCar({ photoCount })
    const { storageKey } = await getExtraPhoto(car)

    const response = await updateCar(car, { photoStorageKeys: [...car.input.photoStorageKeys, storageKey] })

    expect(response).toMatchObject(buildFieldRefusal('photoStorageKeys'))
  })

  it('go to only one of two cars that claim them concurrently', async () => {
    const member = await createMember()
    const input = await buildCarInput({ photoStorageKeys: [(await createUpload(member)).storageKey] })

    const responses = await sendBehindLock(sql`select from uploads for update`, [
      saveCar(member, randomUUID(), input),
      saveCar(member, randomUUID(), input),
    ])

    expect(listSortedStatuses(responses)).toEqual([200, 400])
  })
})

describe('the limit of 20 cars', () => {
  it('admits only one of two concurrent requests for the twentieth', async () => {
    const owner = await createMember()
    const [{ input }] = await runConcurrently(19, () => createCar({ owner }))

    const responses = await sendBehindLock(sql`lock table cars in share mode`, [
      saveCar(owner, randomUUID(), input),
      saveCar(owner, randomUUID(), input),
    ])

    expect(responses).toMatchObject([{ status: 200 }, { status: 409, body: { code: 'CAR_LIMIT' } }])
  })

  it('lets a member with a full garage edit a car', async () => {
    const owner = await createMember()
    const [car] = await runConcurrently(20, () => createCar({ owner }))

    expect((await updateCar(car, { year: 1990 })).status).toBe(200)
  })
})

describe('GET /api/me/cars', () => {
  it('lists only the cars of the member, newest first', async () => {
    const firstCar = await createCar()
    await createCar()
    const secondCar = await createCar({ owner: firstCar.owner, isPublic: false })

    expect(listIds(await fetchItems('/api/me/cars', firstCar.owner))).toEqual([secondCar.id, firstCar.id])
  })
})

describe('DELETE /api/me/cars/:carId', () => {
  it('removes a listed car from the garage and the gallery', async () => {
    const { car } = await createActiveListing()

    await deleteCar(car).expect(204)

    expect(await findOwnCar(car)).toBeUndefined()
    expect(await findGalleryCar(car)).toBeUndefined()
  })
})
