import { randomUUID } from 'node:crypto'
import { reports } from '../../src/models/Report'
import { runSql } from '../support/database'
import { consumePoints, createCar, createMember, runConcurrently } from '../support/factories'
import { runJob, runQueuedJobs } from '../support/jobs'
import {
  blockMember,
  deleteAccount,
  deleteCar,
  fetchItems,
  findGalleryCar,
  listSortedStatuses,
  reportCar,
} from '../support/requests'
import { api, context, sentMail } from '../support/testServer'

let member
let car

beforeEach(async () => {
  await context.db.delete(reports)
  member = await createMember()
  car = await createCar()
})

describe('a report', () => {
  it('is mailed to the club with the car, its owner and the reason', async () => {
    await reportCar(member, car, 'Asks for a $500 deposit.').expect(201)

    await runQueuedJobs()

    expect(sentMail).toMatchObject([{ to: 'support@teledial.example' }])
    expect(sentMail[0].text).toContain(`Car: 1989 928 S4\nCar id: ${car.id}\nOwner id: ${car.owner.id}`)
    expect(sentMail[0].text).toContain('Asks for a $500 deposit.')
  })

  it('is mailed once', async () => {
    await reportCar(member, car)

    await Promise.all([runQueuedJobs(), runJob('mailNewReports')])
    await runJob('mailNewReports')

    expect(sentMail).toHaveLength(1)
  })

  it('is mailed even if the car is deleted first', async () => {
    await reportCar(member, car)
    await deleteCar(car)

    await runQueuedJobs()

    expect(sentMail[0].text).toContain('Car: deleted by its owner')
  })

  it('outlives the car with the id of its owner', async () => {
    await reportCar(member, car)

    await deleteCar(car)

    expect(await runSql('select * from open_reports')).toMatchObject([{ car_id: null, owner_id: car.owner.id }])
  })

  it('is accepted once from a member, even when sent twice at once', async () => {
    const responses = await runConcurrently(2, () => reportCar(member, car))

    expect(listSortedStatuses(responses)).toEqual([201, 409])
  })

  it('is accepted from a second member', async () => {
    await reportCar(member, car)

    expect((await reportCar(await createMember(), car)).status).toBe(201)
  })

  it.each([
    [0, 400],
    [500, 201],
    [501, 400],
  ])('with a reason of %i characters gets %i', async (reasonLength, expectedStatus) => {
    expect((await reportCar(member, car, 'x'.repeat(reasonLength))).status).toBe(expectedStatus)
  })

  it('is refused from the owner of the car', async () => {
    expect((await reportCar(car.owner, car)).body.code).toBe('OWN_CAR_REPORT')
  })

  it('gets 404 for a private car', async () => {
    expect((await reportCar(member, await createCar({ isPublic: false }))).status).toBe(404)
  })

  it('gets 429 after 30 in a day', async () => {
    await consumePoints('REPORT_LIMIT', member.id, 30)

    expect(await reportCar(member, car)).toMatchObject({ status: 429, body: { code: 'REPORT_LIMIT' } })
  })
})

describe('a block', () => {
  const unblockOwner = (caller) => api.delete(`/api/me/blocks/${car.owner.id}`).set(caller.authHeader).expect(204)

  beforeEach(async () => {
    await blockMember(member, car.owner).expect(204)
  })

  it('removes the cars of the blocked owner for that member', async () => {
    expect(await findGalleryCar(car, member)).toBeUndefined()
    expect((await api.get(`/api/cars/${car.id}`).set(member.authHeader)).status).toBe(404)
  })

  it('does not affect other members', async () => {
    expect(await findGalleryCar(car, await createMember())).toBeDefined()
  })

  it('is listed once when repeated', async () => {
    await blockMember(member, car.owner).expect(204)

    expect(await fetchItems('/api/me/blocks', member)).toEqual([{ id: car.owner.id, displayName: 'Alex' }])
  })

  it('is not listed after the blocked member deletes the account', async () => {
    await deleteAccount(car.owner)

    expect(await fetchItems('/api/me/blocks', member)).toEqual([])
  })

  it('can be removed', async () => {
    await unblockOwner(member)

    expect(await findGalleryCar(car, member)).toBeDefined()
  })

  it('cannot be removed by another member', async () => {
    await unblockOwner(car.owner)

    expect(await findGalleryCar(car, member)).toBeUndefined()
  })
})

describe('POST /api/me/blocks', () => {
  it('returns 409 for the id of the caller in any letter case', async () => {
    expect((await blockMember(member, { id: member.id.toUpperCase() })).status).toBe(409)
  })

  it('returns 404 for an unknown member', async () => {
    expect((await blockMember(member, { id: randomUUID() })).status).toBe(404)
  })
})
