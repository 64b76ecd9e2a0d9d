import { profiles } from '../../src/models/Profile'
import { updateRow } from '../support/database'
import { createMember } from '../support/factories'
import { createPopulatedAccount } from '../support/populatedAccount'
import { VISITOR } from '../support/requests'
import { buildValidBody, buildValidParams, requestRoute, ROUTES } from '../support/routes'
import { api } from '../support/testServer'

const PUBLIC_WRITE_ROUTES = [
  'POST /api/auth/codes',
  'POST /api/auth/sessions',
  'POST /api/auth/passkey-challenges',
  'POST /api/auth/passkey-sessions',
  'POST /delete-account',
  'POST /delete-account/confirmation',
]
const MEMBER_WRITE_ROUTES = ROUTES.filter((route) => !route.startsWith('GET') && !PUBLIC_WRITE_ROUTES.includes(route))
const MEMBER_READ_ROUTES = ROUTES.filter((route) => route.startsWith('GET /api/me'))

const sendValidRequest = (route, account, caller) =>
  requestRoute(route, buildValidParams(account), caller).send(buildValidBody(route, account))

describe('the resources of a member', () => {
  let account

  beforeAll(async () => {
    account = await createPopulatedAccount()
  })

  const exportAccount = async () => {
    const { exportedAt, ...data } = (await api.get('/api/me/export').set(account.member.authHeader).expect(200)).body
    return data
  }

  it.each([...MEMBER_READ_ROUTES, ...MEMBER_WRITE_ROUTES])('give a visitor 401 at %s', async (route) => {
    const response = await sendValidRequest(route, account, VISITOR)

    expect(response).toMatchObject({ status: 401, body: { code: 'SIGN_IN_REQUIRED' } })
  })

  it.each([
    'PUT /api/me/cars/:carId',
    'DELETE /api/me/cars/:carId',
    'GET /api/me/cars/:carId/service-records',
    'PUT /api/me/cars/:carId/service-records/:recordId',
    'DELETE /api/me/cars/:carId/service-records/:recordId',
    'POST /api/listings',
    'PUT /api/listings/:listingId',
    'POST /api/listings/:listingId/publish',
    'POST /api/listings/:listingId/renew',
    'POST /api/listings/:listingId/mark-sold',
    'POST /api/listings/:listingId/withdraw',
    'DELETE /api/me/passkeys/:passkeyId',
    'DELETE /api/me/push-messages/:messageId',
  ])('give another member 404 at %s', async (route) => {
    const response = await sendValidRequest(route, account, await createMember())

    expect(ROUTES).toContain(route)
    expect(response.status).toBe(404)
  })

  it.each(MEMBER_WRITE_ROUTES)('are unchanged after another member calls %s', async (route) => {
    const expectedData = await exportAccount()

    await sendValidRequest(route, account, await createMember())

    expect(await exportAccount()).toEqual(expectedData)
  })
})

describe('a suspended member', () => {
  const sendAsSuspendedMember = async (route) => {
    const account = await createPopulatedAccount()
    await updateRow(profiles, account.member.id, { suspendedAt: new Date() })
    return sendValidRequest(route, account, account.member)
  }

  it.each([
    'POST /api/photos',
    'PUT /api/me/cars/:carId',
    'POST /api/listings',
    'PUT /api/listings/:listingId',
    'POST /api/listings/:listingId/publish',
    'POST /api/listings/:listingId/renew',
    'POST /api/cars/:carId/reports',
  ])('gets 403 at %s', async (route) => {
    expect(await sendAsSuspendedMember(route)).toMatchObject({ status: 403, body: { code: 'ACCOUNT_SUSPENDED' } })
  })

  it.each([
    'GET /api/me/export',
    'POST /api/listings/:listingId/withdraw',
    'DELETE /api/me/cars/:carId',
    'POST /api/me/deletion',
  ])('can still call %s', async (route) => {
    expect((await sendAsSuspendedMember(route)).ok).toBe(true)
  })
})
