import { adverts } from '../../src/models/Advert'
import { authUsers } from '../../src/models/AuthUser'
import { events } from '../../src/models/Event'
import { models } from '../../src/models/Model'
import { prepareDatabase } from '../../src/setup/prepareDatabase'
import { addToNow } from '../../src/utils/sqlTime'
import { insertRow, updateRow } from '../support/database'
import { createEvent, getModelId, runConcurrently } from '../support/factories'
import { fetchItems, fetchModel, listIds } from '../support/requests'
import { context } from '../support/testServer'

describe('GET /api/models', () => {
  it('lists the ten models in catalogue order', async () => {
    const catalogue = await fetchItems('/api/models')

    expect(catalogue.map((model) => model.slug)).toEqual([
      '928',
      '928-s',
      '928-s2',
      '928-s-us-4-7',
      '928-s-us-5-0',
      '928-s4',
      '928-s4-club-sport',
      '928-s4-se',
      '928-gt',
      '928-gts',
    ])
  })

  it('gives the specification table with its figures as numbers', async () => {
    expect(await fetchModel('928-s-us-5-0')).toMatchObject({ displacementCc: 4957, strokeMm: 78.9, carCount: 0 })
  })

  it('gives each model only the colours of its years', async () => {
    const appleGreen = expect.objectContaining({ name: 'Apple Green', paintCode: '260', hex: '#5C9A3C' })

    expect((await fetchModel('928')).colours).toContainEqual(appleGreen)
    expect((await fetchModel('928-gts')).colours).not.toContainEqual(appleGreen)
  })

  it('gives each model its own performance records', async () => {
    const model = await fetchModel('928-gt')

    expect(model.performanceRecords).toMatchObject([{ modelId: model.id, topSpeedMph: 171, market: 'Europe' }])
  })
})

describe('preparing the database', () => {
  it('creates no account', async () => {
    expect(await context.db.$count(authUsers)).toBe(0)
  })

  it('leaves an edited catalogue unchanged when servers start again', async () => {
    await updateRow(models, await getModelId('928-s2'), { powerBhp: 310 })
    const expectedCatalogue = await fetchItems('/api/models')

    await runConcurrently(2, () => prepareDatabase(context))

    expect(await fetchItems('/api/models')).toEqual(expectedCatalogue)
  })
})

describe('GET /api/events', () => {
  beforeEach(() => context.db.delete(events).execute())

  it('lists the events that have not ended, soonest first', async () => {
    const futureEvent = await createEvent()
    const runningEvent = await createEvent({ startsAt: addToNow(-1, 'days') })
    await createEvent({ startsAt: addToNow(-1, 'days'), endsAt: addToNow(-1, 'minutes') })

    expect(listIds(await fetchItems('/api/events'))).toEqual([runningEvent.id, futureEvent.id])
  })

  it('gives times in ISO 8601 and no internal column', async () => {
    const { announcedAt, ...event } = await createEvent()

    expect(await fetchItems('/api/events')).toEqual([
      { ...event, startsAt: event.startsAt.toISOString(), endsAt: event.endsAt.toISOString() },
    ])
  })
})

describe('GET /api/adverts', () => {
  const createAdvert = (columns) =>
    insertRow(adverts, {
      sponsorName: 'Transaxle Works',
      headline: 'Timing belts while you wait',
      linkUrl: 'https://transaxle.example',
      startsAt: addToNow(-2, 'days'),
      ...columns,
    })

  it('lists only the adverts whose campaign is running', async () => {
    const openEndedAdvert = await createAdvert({ startsAt: addToNow(-3, 'days') })
    const runningAdvert = await createAdvert({ endsAt: addToNow(1, 'days') })
    await createAdvert({ endsAt: addToNow(-1, 'days') })
    await createAdvert({ startsAt: addToNow(1, 'days') })

    expect(listIds(await fetchItems('/api/adverts'))).toEqual([openEndedAdvert.id, runningAdvert.id])
  })
})
