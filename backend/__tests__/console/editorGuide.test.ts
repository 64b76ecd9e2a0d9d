import { readFileSync } from 'node:fs'
import path from 'node:path'
import { cars } from '../../src/models/Car'
import { listings } from '../../src/models/Listing'
import { runSql, updateRow } from '../support/database'
import { createActiveListing, createCar, createMember, LISTING_INPUT } from '../support/factories'
import { fetchItems, fetchModel, fetchProfile, findGalleryCar, postListing, reportCar } from '../support/requests'
import { api } from '../support/testServer'

const GUIDE = readFileSync(path.join(__dirname, '../../../docs/editor-guide.md'), 'utf8')

/** The SQL block under each third-level heading of the guide. */
const RECIPES = Object.fromEntries(
  [...GUIDE.matchAll(/^### (.+?)\n.*?```sql\n(.+?)```/gms)].map(([, heading, statement]) => [heading, statement]),
)

/** Runs a recipe with its example id or address replaced by `value`. */
const runRecipe = (heading, value) => runSql(RECIPES[heading].replace(/[A-Z]+_ID|member@example\.com/, value))

describe('the recipes of the editor guide', () => {
  it('are the 15 that this file runs', () => {
    expect(GUIDE.match(/```sql/g)).toHaveLength(15)
  })

  it('add an event in UK summer time', async () => {
    await runRecipe('Add an event')

    expect(await runSql('select starts_at, announced_at from events')).toEqual([
      { starts_at: new Date('2035-07-14T09:00:00Z'), announced_at: null },
    ])
  })

  it('list the models', async () => {
    expect(await runRecipe('List the models')).toContainEqual(expect.objectContaining({ slug: '928-s4' }))
  })

  it('add a model', async () => {
    await runRecipe('Add a model')

    expect(await fetchModel('928-us')).toMatchObject({ name: '928 (US)', colours: [], performanceRecords: [] })
  })

  it('add a colour', async () => {
    await runRecipe('Add a colour')

    expect((await fetchModel('928-s4')).colours).toContainEqual(expect.objectContaining({ name: 'Sample Teal' }))
  })

  it('add a performance record', async () => {
    const car = await createCar({ year: 1990, transmission: 'auto' })

    await runRecipe('Add a performance record')

    expect((await api.get(`/api/cars/${car.id}`)).body.performanceRecord.source).toBe('1990 sales brochure')
  })

  it('add an advert', async () => {
    await runRecipe('Add an advert')

    expect(await fetchItems('/api/adverts')).toMatchObject([{ sponsorName: 'Transaxle Works' }])
  })

  it('map an article category, replacing an earlier mapping', async () => {
    await runSql("insert into article_category_mappings values ('WORKSHOP NOTES', 'history')")

    await runRecipe('Map an article category')

    const mappings = await runSql("select * from article_category_mappings where site_category ilike 'workshop notes'")
    expect(mappings).toMatchObject([{ category: 'ownership' }])
  })

  describe('for a reported car', () => {
    let car

    beforeEach(async () => {
      await runSql('delete from reports')
      car = await createCar()
      await reportCar(await createMember(), car, 'Not a 928.')
    })

    it('read the open reports', async () => {
      expect(await runRecipe('Read the open reports')).toMatchObject([
        { reason: 'Not a 928.', car_id: car.id, car_title: '1989 928 S4', owner_id: car.owner.id },
      ])
    })

    it('resolve a report', async () => {
      const [report] = await runRecipe('Read the open reports')

      await runRecipe('Resolve a report', report.report_id)

      expect(await runRecipe('Read the open reports')).toEqual([])
    })
  })

  it('find a member and their cars', async () => {
    const car = await createCar()

    const rows = await runRecipe('Find a member and their cars', car.owner.email.toUpperCase())

    expect(rows).toMatchObject([{ member_id: car.owner.id, car_id: car.id }])
  })

  it('unhide a car', async () => {
    const car = await createCar()
    await updateRow(cars, car.id, { hidden: true })

    await runRecipe('Unhide a car', car.id)

    expect(await findGalleryCar(car)).toBeDefined()
  })

  it('clear a hidden listing', async () => {
    const listing = await createActiveListing()
    await updateRow(listings, listing.id, { status: 'hidden' })

    await runRecipe('Clear a hidden listing', listing.carId)

    expect((await postListing(listing.car, LISTING_INPUT)).status).toBe(201)
  })

  it('make an editor', async () => {
    const member = await createMember()

    await runRecipe('Make an editor', member.email)

    expect((await fetchProfile(member)).body.role).toBe('editor')
  })

  it('suspend a member', async () => {
    const car = await createCar()

    await runRecipe('Suspend a member', car.owner.id)

    expect(await findGalleryCar(car)).toBeUndefined()
  })

  it('reinstate a member', async () => {
    const car = await createCar()
    await runRecipe('Suspend a member', car.owner.id)

    await runRecipe('Reinstate a member', car.owner.id)

    expect(await findGalleryCar(car)).toBeDefined()
  })
})
