import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import axios from 'axios'
import { backendUrl, runCommand, runSql } from './backend'

const PHOTO_CONTENT = readFileSync(require.resolve('@teledial/mobile/assets/notification-icon.png'))

/** The title of the car that `createCar` creates by default. */
export const CAR_TITLE = '1989 928 S4'

/** Calls the API as `member` would from another phone, and returns the response body. */
export const callApi = async (member, method, path, data) => {
  const headers = { Authorization: `Bearer ${member.token}`, Connection: 'close' }
  return (await axios({ method, url: `${backendUrl}/api${path}`, data, headers })).data
}

export const fetchOwnCars = async (member) => (await callApi(member, 'GET', '/me/cars')).items

/** Creates a photo as the photo picker returns it. */
export const createLocalPhoto = () => ({
  uri: `file:///photos/${randomUUID()}.png`,
  formPart: new Blob([PHOTO_CONTENT], { type: 'image/png' }),
})

/** Creates a member, with a session, who has chosen a name and accepted the terms. */
export const createMember = async (fields = {}) => {
  const { token } = await runCommand('createSession', `${randomUUID()}@example.com`)
  const update = { displayName: 'Sample Member', termsAccepted: true, ...fields }
  return { ...(await callApi({ token }, 'PATCH', '/me', update)), token }
}

export const createEditor = async () => {
  const editor = await createMember({ displayName: 'Sample Editor' })
  await runSql("update profiles set role = 'editor' where id = $1", [editor.id])
  return editor
}

const uploadPhoto = async (owner) => {
  const formData = new FormData()
  formData.append('photo', createLocalPhoto().formPart)
  return (await callApi(owner, 'POST', '/photos', formData)).storageKey
}

/** Creates a public car, for a new member unless `owner` is given. */
export const createCar = async ({ owner, modelSlug = '928-s4', photoCount = 0, ...fields } = {}) => {
  owner ??= await createMember({ displayName: 'Sample Owner' })
  const [model] = await runSql('select id from models where slug = $1', [modelSlug])
  const photoStorageKeys = await Promise.all(Array.from({ length: photoCount }, () => uploadPhoto(owner)))
  const input = { modelId: model.id, year: 1989, isPublic: true, photoStorageKeys, ...fields }
  return { ...(await callApi(owner, 'PUT', `/me/cars/${randomUUID()}`, input)), owner }
}

/** Fills the gallery with cars whose colours read "Sample colour 1", for the newest, up to `carCount`. */
export const createNumberedCars = async (carCount) =>
  runSql(
    `insert into cars (owner_id, model_id, year, colour_text, is_public, created_at)
     select $1, id, 1989, 'Sample colour ' || number, true, now() - number * interval '1 minute'
     from models, generate_series(1, $2) as number where slug = '928-s4'`,
    [(await createMember()).id, carCount],
  )

export const publishListing = async (car, fields = {}) => {
  const { id } = await callApi(car.owner, 'POST', '/listings', {
    carId: car.id,
    priceGbp: 25000,
    locationArea: 'Surrey',
    contactMethod: 'email',
    contactValue: 'seller@example.com',
    ...fields,
  })
  return callApi(car.owner, 'POST', `/listings/${id}/publish`)
}

/** Creates a car with a photo and an active listing. */
export const createCarForSale = async ({ listing, ...carOptions } = {}) => {
  const car = await createCar({ photoCount: 1, ...carOptions })
  return { ...car, listing: await publishListing(car, listing) }
}

export const createServiceRecord = (car, fields = {}) =>
  callApi(car.owner, 'PUT', `/me/cars/${car.id}/service-records/${randomUUID()}`, {
    serviceDate: '2020-05-01',
    workTypes: ['timingBelt'],
    ...fields,
  })

export const createEvent = ({ startsAt = '2099-06-06T09:00Z', endsAt = '2099-06-06T15:00Z' } = {}) =>
  runSql(
    `insert into events (title, description, starts_at, ends_at, venue_name, town, postcode_area)
     values ('Sample meet', 'A sample event.', $1, $2, 'Sample venue', 'Harrogate', 'HG3')`,
    [startsAt, endsAt],
  )

/** Creates articles of 20 kB, titled "Sample article 1", for the newest, up to `articleCount`. */
export const createClubArticles = (articleCount) =>
  runSql(
    `insert into articles (id, origin, title, slug, category, excerpt, body_html, published_at)
     select number, 'clubSite', 'Sample article ' || number, number, 'other', repeat('Excerpt. ', 20),
       format('<h2>Sample body %s</h2><p>%s</p>', number, repeat('Some text.', 2000)), now() - number * interval '1 day'
     from generate_series(1, $1) as number`,
    [articleCount],
  )
