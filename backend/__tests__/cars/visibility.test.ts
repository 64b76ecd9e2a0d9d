import { cars } from '../../src/models/Car'
import { listings } from '../../src/models/Listing'
import { profiles } from '../../src/models/Profile'
import { updateRow } from '../support/database'
import { createActiveListing, createCar, createMember, createServiceRecord } from '../support/factories'
import {
  deleteAccount,
  fetchMedia,
  fetchModel,
  findGalleryCar,
  findOwnCar,
  updateCar,
  VISITOR,
} from '../support/requests'
import { api } from '../support/testServer'

const RESTRICTIONS = [
  ['that is private', (car) => updateCar(car, { isPublic: false })],
  ['that is hidden', (car) => updateRow(cars, car.id, { hidden: true })],
  ['of a suspended member', (car) => updateRow(profiles, car.owner.id, { suspendedAt: new Date() })],
]
const ACCOUNT_DELETION = ['of a deleted account', (car) => deleteAccount(car.owner)]

const OTHER_CALLERS = [
  ['a visitor', () => VISITOR],
  ['another member', () => createMember()],
]

describe.each([...RESTRICTIONS, ACCOUNT_DELETION])('a car %s', (_name, restrictCar) => {
  it('leaves the gallery', async () => {
    const car = await createCar()

    await restrictCar(car)

    expect(await findGalleryCar(car)).toBeUndefined()
  })

  it('leaves the count of its model', async () => {
    const car = await createCar()
    const { carCount: originalCount } = await fetchModel('928-s4')

    await restrictCar(car)

    expect((await fetchModel('928-s4')).carCount).toBe(originalCount - 1)
  })

  it.each(OTHER_CALLERS)('returns 404 to %s for its detail and photo', async (_callerName, createCaller) => {
    const car = await createCar({ photoCount: 1 })
    const caller = await createCaller()

    await restrictCar(car)

    expect((await api.get(`/api/cars/${car.id}`).set(caller.authHeader)).status).toBe(404)
    expect((await fetchMedia(car.photos[0].url, caller)).status).toBe(404)
  })
})

describe('an owner', () => {
  it.each(RESTRICTIONS)('still sees a car %s', async (_name, restrictCar) => {
    const car = await createCar({ photoCount: 1 })

    await restrictCar(car)

    expect(await findOwnCar(car)).toBeDefined()
    expect((await api.get(`/api/cars/${car.id}`).set(car.owner.authHeader)).status).toBe(200)
    expect((await fetchMedia(car.photos[0].url, car.owner)).status).toBe(200)
  })
})

describe('a public response', () => {
  it.each([...OTHER_CALLERS, ['the owner', (owner) => owner]])(
    'gives %s no chassis number, sign-in address, region or service record',
    async (_name, getCaller) => {
      const owner = await createMember({ region: 'Clackmannanshire' })
      const { car } = await createActiveListing({ owner, chassisNo: 'WP0ZZZ92ZKS840001' })
      const record = await createServiceRecord(car, { garageName: 'Transaxle Works' })
      const caller = await getCaller(owner)
      const paths = ['/api/models', '/api/cars', `/api/cars/${car.id}`]

      const responses = await Promise.all(paths.map((path) => api.get(path).set(caller.authHeader).expect(200)))

      const publicText = responses.map((response) => response.text).join()
      const secrets = [car.chassisNo, owner.email, 'Clackmannanshire', record.garageName, record.receipts[0].storageKey]
      expect(secrets.filter((secret) => publicText.includes(secret))).toEqual([])
    },
  )

  it.each(['draft', 'sold', 'withdrawn', 'hidden'])('omits a %s listing', async (status) => {
    const listing = await createActiveListing()

    await updateRow(listings, listing.id, { status })

    expect((await api.get(`/api/cars/${listing.carId}`)).body.listing).toBeNull()
    expect((await findGalleryCar(listing.car)).listing).toBeNull()
  })
})
