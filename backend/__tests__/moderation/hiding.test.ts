import { randomUUID } from 'node:crypto'
import { profiles } from '../../src/models/Profile'
import { updateRow } from '../support/database'
import { createActiveListing, createMember, LISTING_INPUT } from '../support/factories'
import { findGalleryCar, findOwnCar, postListing, postListingAction, updateCar } from '../support/requests'
import { api } from '../support/testServer'

const HIDDEN_LISTING_REFUSAL = {
  status: 409,
  body: { code: 'LISTING_HIDDEN', message: expect.stringContaining('support@teledial.example') },
}

let editor
let listing

beforeEach(async () => {
  editor = await createMember({ role: 'editor' })
  listing = await createActiveListing()
})

const hideCar = (caller = editor) => api.post(`/api/cars/${listing.carId}/hide`).set(caller.authHeader)

const hideListing = (caller = editor) => postListingAction(listing, 'hide', caller)

describe('hiding a car', () => {
  it('removes it from the gallery', async () => {
    await hideCar().expect(204)

    expect(await findGalleryCar(listing.car)).toBeUndefined()
  })

  it('cannot be undone by the owner saving the car', async () => {
    await hideCar()

    const response = await updateCar(listing.car, { hidden: false })

    expect(response.body.hidden).toBe(true)
  })
})

describe('hiding a listing', () => {
  it('removes the ribbon and leaves the car in the gallery', async () => {
    await hideListing().expect(200)

    expect((await findGalleryCar(listing.car)).listing).toBeNull()
  })

  it('shows the owner that it is hidden', async () => {
    await hideListing()

    expect((await findOwnCar(listing.car)).listing.status).toBe('hidden')
  })

  it('blocks a new listing for the car', async () => {
    await hideListing()

    expect(await postListing(listing.car, LISTING_INPUT)).toMatchObject(HIDDEN_LISTING_REFUSAL)
  })

  it('blocks publishing a draft that had already replaced it', async () => {
    await postListingAction(listing, 'withdraw')
    const { body: draft } = await postListing(listing.car, LISTING_INPUT)

    await hideListing()

    expect(await postListingAction(draft, 'publish', listing.owner)).toMatchObject(HIDDEN_LISTING_REFUSAL)
  })
})

describe.each([
  ['cars', hideCar],
  ['listings', hideListing],
])('POST /api/%s/:id/hide', (resourceName, hideResource) => {
  it('returns 403 to a member', async () => {
    expect(await hideResource(await createMember())).toMatchObject({ status: 403, body: { code: 'EDITOR_REQUIRED' } })
  })

  it.each([
    ['demoted', { role: 'member' }],
    ['suspended', { suspendedAt: new Date() }],
  ])('returns 403 to an editor who was %s after signing in', async (_name, changes) => {
    await updateRow(profiles, editor.id, changes)

    expect((await hideResource()).status).toBe(403)
  })

  it('returns 404 for an unknown id', async () => {
    const response = await api.post(`/api/${resourceName}/${randomUUID()}/hide`).set(editor.authHeader)

    expect(response.status).toBe(404)
  })
})
