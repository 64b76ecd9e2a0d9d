import { readdirSync } from 'node:fs'
import path from 'node:path'
import { carInputSchema, serviceRecordInputSchema } from '@teledial/domain'
import { LISTING_INPUT, SERVICE_RECORD_INPUT } from './factories'
import { api } from './testServer'

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/routes')
const UNPREFIXED_ROUTER_FILES = ['associationRoutes.ts', 'mediaRoutes.ts', 'pageRoutes.ts']

const listRoutesOfFile = (fileName) => {
  const prefix = UNPREFIXED_ROUTER_FILES.includes(fileName) ? '' : '/api'
  const router = jest.requireActual(path.join(ROUTES_DIRECTORY, fileName)).default
  return router.stack.map(({ route }) => `${route.stack[0].method.toUpperCase()} ${prefix}${route.path}`)
}

/** Every route as "METHOD /path/:parameter", read from the routers so that a new route is tested without being listed. */
export const ROUTES = readdirSync(ROUTES_DIRECTORY).flatMap(listRoutesOfFile)

/** Builds route parameters that name the resources of a populated account. */
export const buildValidParams = ({ car, listing, record, passkey, message, otherCar }) => ({
  articleId: 'unknown',
  carId: car.id,
  listingId: listing.id,
  messageId: message.id,
  passkeyId: passkey.id,
  profileId: otherCar.owner.id,
  recordId: record.id,
  renditionName: 'large.jpg',
  storageKey: car.photos[0].storageKey,
})

const buildAssertion = ({ passkey }) =>
  passkey.authenticator.createAssertion({ challenge: 'unknown', rpId: 'teledial.example' })

const BODY_BUILDERS = {
  'POST /api/auth/codes': ({ member }) => ({ email: member.email }),
  'POST /api/auth/sessions': ({ member }) => ({ email: member.email, code: '123456' }),
  'POST /api/auth/passkey-sessions': buildAssertion,
  'POST /api/me/passkeys': () => ({
    id: 'AA',
    rawId: 'AA',
    response: { clientDataJSON: 'e30', attestationObject: 'oA' },
  }),
  'PATCH /api/me': () => ({ displayName: 'Sam', region: 'Kent', notifyEvents: true, termsAccepted: true }),
  'POST /api/me/deletion': () => ({ confirmation: 'DELETE' }),
  'POST /api/me/blocks': ({ otherCar }) => ({ profileId: otherCar.owner.id }),
  'PUT /api/me/push-token': () => ({ token: 'device-token', platform: 'android' }),
  'PUT /api/me/cars/:carId': ({ car }) => carInputSchema.parse(car.input),
  'PUT /api/me/cars/:carId/service-records/:recordId': () => serviceRecordInputSchema.parse(SERVICE_RECORD_INPUT),
  'POST /api/listings': ({ car }) => ({ ...LISTING_INPUT, carId: car.id }),
  'PUT /api/listings/:listingId': () => LISTING_INPUT,
  'POST /api/cars/:carId/reports': () => ({ reason: 'Not a 928.' }),
  'POST /delete-account': ({ member }) => ({ email: member.email }),
  'POST /delete-account/confirmation': ({ member }) => ({
    email: member.email,
    code: '123456',
    confirmation: 'DELETE',
  }),
}

/** The routes that read a JSON or form body. */
export const BODY_ROUTES = Object.keys(BODY_BUILDERS)

/** Builds a body that passes the validation of `route`, or undefined when it is not one of `BODY_ROUTES`. */
export const buildValidBody = (route, account) => BODY_BUILDERS[route]?.(account)

/** Starts a request to `route` with its parameters replaced by `params`. */
export const requestRoute = (route, params, caller) => {
  const [method, pattern] = route.split(' ')
  return api[method.toLowerCase()](pattern.replace(/:(\w+)/g, (_match, name) => params[name])).set(caller.authHeader)
}
