import { readdir } from 'node:fs/promises'
import { api, context, sentMail } from './testServer'

export const VISITOR = { authHeader: {} }

export const listIds = (items) => items.map((item) => item.id)

export const listSortedStatuses = (responses) => responses.map((response) => response.status).sort()

/** Returns the `items` of a list route, as `caller` sees them. */
export const fetchItems = async (path, caller = VISITOR) =>
  (await api.get(path).set(caller.authHeader).expect(200)).body.items

export const fetchModel = async (slug) => (await fetchItems('/api/models')).find((model) => model.slug === slug)

/** Returns the entry for `car` on the first gallery page, if it has one. */
export const findGalleryCar = async (car, caller = VISITOR) =>
  (await fetchItems('/api/cars', caller)).find((item) => item.id === car.id)

export const findOwnCar = async (car) =>
  (await fetchItems('/api/me/cars', car.owner)).find((item) => item.id === car.id)

export const requestCode = (email) => api.post('/api/auth/codes').send({ email })

export const verifyCode = (email, code) => api.post('/api/auth/sessions').send({ email, code })

export const readMailedCode = () => sentMail.at(-1).text.match(/\d{6}/)[0]

/** Requests a sign-in code and returns it from the delivered mail. */
export const receiveCode = async (email) => {
  await requestCode(email).expect(204)
  return readMailedCode()
}

export const getWrongCode = (code) => (code === '000000' ? '000001' : '000000')

export const signOut = (member) => api.delete('/api/auth/sessions/current').set(member.authHeader)

export const fetchProfile = (member) => api.get('/api/me').set(member.authHeader)

export const updateProfile = (member, fields) => api.patch('/api/me').set(member.authHeader).send(fields)

export const deleteAccount = (member, confirmation = 'DELETE') =>
  api.post('/api/me/deletion').set(member.authHeader).send({ confirmation })

export const uploadPhoto = (member, content) =>
  api.post('/api/photos').set(member.authHeader).attach('photo', content, 'photo.jpg')

export const fetchMedia = (url, caller = VISITOR) => api.get(new URL(url).pathname).set(caller.authHeader)

/** Lists the files of `photo` in the media directory. */
export const listPhotoFiles = async (photo) =>
  (await readdir(context.config.MEDIA_DIRECTORY)).filter((fileName) => fileName.startsWith(photo.storageKey))

export const saveCar = (member, carId, input) => api.put(`/api/me/cars/${carId}`).set(member.authHeader).send(input)

export const updateCar = (car, changes) => saveCar(car.owner, car.id, { ...car.input, ...changes })

export const deleteCar = (car) => api.delete(`/api/me/cars/${car.id}`).set(car.owner.authHeader)

export const postListing = (car, input) =>
  api
    .post('/api/listings')
    .set(car.owner.authHeader)
    .send({ ...input, carId: car.id })

export const postListingAction = (listing, action, caller = listing.owner) =>
  api.post(`/api/listings/${listing.id}/${action}`).set(caller.authHeader)

export const reportCar = (member, car, reason = 'The photos are from another advert.') =>
  api.post(`/api/cars/${car.id}/reports`).set(member.authHeader).send({ reason })

export const blockMember = (member, blockedMember) =>
  api.post('/api/me/blocks').set(member.authHeader).send({ profileId: blockedMember.id })

export const registerPushToken = (member, token) =>
  api.put('/api/me/push-token').set(member.authHeader).send({ token, platform: 'ios' })

export const fetchPushMessages = (member) => fetchItems('/api/me/push-messages', member)
