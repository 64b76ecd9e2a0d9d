import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { cars } from '../../src/models/Car'
import { listings } from '../../src/models/Listing'
import { performanceRecords } from '../../src/models/PerformanceRecord'
import { insertRow } from '../support/database'
import {
  buildCarInput,
  createActiveListing,
  createCar,
  createDraftListing,
  createMember,
  getModelId,
  LISTING_INPUT,
} from '../support/factories'
import { fetchItems, listIds } from '../support/requests'
import { api, context } from '../support/testServer'

beforeEach(() => context.db.delete(cars).execute())

/** Inserts cars that share one creation time, so that only their ids order them. */
const insertCars = async (count) => {
  const row = { ...(await buildCarInput()), ownerId: (await createMember()).id }
  return context.db.insert(cars).values(Array(count).fill(row)).returning()
}

const fetchPage = async (query = {}) => (await api.get('/api/cars').query(query).expect(200)).body

const fetchCarIds = async (query) => listIds((await fetchPage(query)).items)

describe('GET /api/cars', () => {
  it('returns an empty page when there are no cars', async () => {
    expect(await fetchPage()).toEqual({ items: [], nextCursor: null })
  })

  it('lists the newest car first', async () => {
    const olderCar = await createCar()
    const newerCar = await createCar()

    expect(await fetchCarIds()).toEqual([newerCar.id, olderCar.id])
  })

  it('gives a car for sale its cover photo and only the price of its listing', async () => {
    const { car } = await createActiveListing({ photoCount: 2 })

    expect(await fetchItems('/api/cars')).toEqual([
      expect.objectContaining({ id: car.id, coverPhoto: car.photos[0], listing: { priceGbp: 25000 } }),
    ])
  })

  it('gives a car with a draft and no photos neither a listing nor a cover', async () => {
    await createDraftListing({ photoCount: 0 })

    expect(await fetchItems('/api/cars')).toMatchObject([{ coverPhoto: null, listing: null }])
  })

  it('has no next page after exactly 20 cars', async () => {
    await insertCars(20)

    const page = await fetchPage()

    expect(page.items).toHaveLength(20)
    expect(page.nextCursor).toBeNull()
  })

  it('pages through cars created in the same millisecond without a gap or a repeat', async () => {
    const insertedCars = await insertCars(25)

    const firstPage = await fetchPage()
    const secondPage = await fetchPage({ cursor: firstPage.nextCursor })

    expect(listIds([...firstPage.items, ...secondPage.items]).sort()).toEqual(listIds(insertedCars).sort())
  })

  it('keeps the next page unchanged when a car is added', async () => {
    await insertCars(25)
    const { nextCursor: cursor } = await fetchPage()
    const expectedIds = await fetchCarIds({ cursor })

    await createCar()

    expect(await fetchCarIds({ cursor })).toEqual(expectedIds)
  })
})

describe('the gallery filters', () => {
  it('select by model', async () => {
    const modelId = await getModelId('928-gt')
    const [matchingCar] = await Promise.all([createCar({ modelId }), createCar()])

    expect(await fetchCarIds({ modelId })).toEqual([matchingCar.id])
  })

  it.each([{ year: 1990 }, { transmission: 'auto' }])('select by %j', async (filter) => {
    const [matchingCar] = await Promise.all([createCar(filter), createCar({ transmission: 'manual' }), createCar()])

    expect(await fetchCarIds(filter)).toEqual([matchingCar.id])
  })

  it('select only active listings with forSale=true', async () => {
    const [listing] = await Promise.all([createActiveListing(), createDraftListing(), createCar()])

    expect(await fetchCarIds({ forSale: true })).toEqual([listing.carId])
  })

  it('select every car with forSale=false', async () => {
    await Promise.all([createActiveListing(), createCar()])

    expect(await fetchCarIds({ forSale: false })).toHaveLength(2)
  })

  it('select prices up to and including the maximum', async () => {
    const [listing] = await Promise.all([createActiveListing(), createActiveListing({ priceGbp: 25001 }), createCar()])

    expect(await fetchCarIds({ maxPriceGbp: 25000 })).toEqual([listing.carId])
  })

  it('follow a price that an editor changes in the console', async () => {
    const listing = await createActiveListing()

    await context.db.update(listings).set({ priceGbp: 19000 })

    expect(await fetchCarIds({ maxPriceGbp: 20000 })).toEqual([listing.carId])
  })

  it('keep a car for sale when its earlier listing is deleted', async () => {
    const { carId } = await createActiveListing()
    await insertRow(listings, { ...LISTING_INPUT, carId, status: 'sold' })

    await context.db.delete(listings).where(eq(listings.status, 'sold'))

    expect(await fetchCarIds({ forSale: true })).toEqual([carId])
  })

  it('combine', async () => {
    const listing = await createActiveListing({ year: 1990 })
    await Promise.all([createActiveListing({ year: 1989 }), createCar({ year: 1990 })])

    expect(await fetchCarIds({ forSale: true, year: 1990 })).toEqual([listing.carId])
  })

  it.each([
    ['modelId', '928'],
    ['year', '99999999999'],
    ['forSale', 'perhaps'],
    ['transmission', 'tiptronic'],
    ['maxPriceGbp', '-1'],
    ['cursor', 'abc'],
    ['cursor', '99999999999999999_7b1c1c3e-6f0a-4a53-9a55-0d3f2f1f8a10'],
  ])('return a field error for %s=%s', async (field, value) => {
    const response = await api.get('/api/cars').query({ [field]: value })

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { [field]: expect.any(String) } } })
  })
})

describe('GET /api/cars/:carId', () => {
  const fetchDetail = async (car) => (await api.get(`/api/cars/${car.id}`).expect(200)).body

  it('returns the photos, notes and active listing', async () => {
    const { car } = await createActiveListing({ photoCount: 2, notes: 'Garaged.' })

    expect(await fetchDetail(car)).toMatchObject({ photos: car.photos, notes: 'Garaged.', listing: LISTING_INPUT })
  })

  it('describes the owner by id and display name only', async () => {
    const car = await createCar()

    expect((await fetchDetail(car)).owner).toEqual({ id: car.owner.id, displayName: 'Alex' })
  })

  it.each([
    [1989, 'manual', expect.objectContaining({ topSpeedMph: 168, zeroTo62s: 5.9, powerBhp: 316 })],
    [1990, 'auto', expect.objectContaining({ topSpeedMph: 165 })],
    [1990, 'manual', null],
    [1989, null, null],
  ])('matches the factory figures of a %i S4 with transmission=%s', async (year, transmission, expectedRecord) => {
    const car = await createCar({ year, transmission })

    expect((await fetchDetail(car)).performanceRecord).toEqual(expectedRecord)
  })

  it('matches a record without a transmission to any gearbox', async () => {
    const modelId = await getModelId('928-gt')
    const record = await insertRow(performanceRecords, { modelId, yearFrom: 1989, yearTo: 1989, source: 'Brochure' })
    const car = await createCar({ modelId, transmission: 'auto' })

    expect((await fetchDetail(car)).performanceRecord).toEqual(record)
  })

  it('returns 404 for an unknown car', async () => {
    const response = await api.get(`/api/cars/${randomUUID()}`)

    expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } })
  })
})
