import { sql } from 'drizzle-orm'
import { runSql, sendBehindLock } from '../support/database'
import { consumePoints, createMember, generateEmail, runConcurrently } from '../support/factories'
import { getWrongCode, listSortedStatuses, receiveCode, verifyCode } from '../support/requests'
import { api } from '../support/testServer'

let email

beforeEach(() => {
  email = generateEmail()
})

const sendWrongCodes = (code, attemptCount) =>
  runConcurrently(attemptCount, () => verifyCode(email, getWrongCode(code)))

describe('POST /api/auth/sessions', () => {
  it('creates a member with no name, no accepted terms and notifications off', async () => {
    const response = await verifyCode(email, await receiveCode(email))

    expect(response.body.profile).toMatchObject({
      email,
      displayName: null,
      role: 'member',
      termsAccepted: false,
      notifyEvents: false,
      notifyListings: false,
    })
  })

  it('returns a token for the existing account of the address', async () => {
    const member = await createMember({ email })

    const { body: session } = await verifyCode(email.toUpperCase(), await receiveCode(email))

    const response = await api.get('/api/me').auth(session.token, { type: 'bearer' })
    expect(response.body.id).toBe(member.id)
  })

  it('accepts a pasted code with spaces', async () => {
    const code = await receiveCode(email)

    const response = await verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)} `)

    expect(response.status).toBe(200)
  })

  it('returns 401 with a field error for a wrong code', async () => {
    const [response] = await sendWrongCodes(await receiveCode(email), 1)

    expect(response).toMatchObject({ status: 401, body: { fieldErrors: { code: expect.any(String) } } })
  })

  it('returns 401 for the code of another address', async () => {
    const response = await verifyCode(generateEmail(), await receiveCode(email))

    expect(response.status).toBe(401)
  })

  it.each([
    ['9 minutes', 200],
    ['10 minutes 1 second', 401],
  ])('answers a code aged %s with %i', async (age, expectedStatus) => {
    const code = await receiveCode(email)
    await runSql('update sign_in_codes set expires_at = expires_at - $1::interval', [age])

    const response = await verifyCode(email, code)

    expect(response.status).toBe(expectedStatus)
  })

  it('returns 401 for a code that a newer one has replaced', async () => {
    const oldCode = await receiveCode(email)
    await receiveCode(email)

    const response = await verifyCode(email, oldCode)

    expect(response.status).toBe(401)
  })

  it('accepts a code only once among concurrent requests', async () => {
    const code = await receiveCode(email)

    const responses = await sendBehindLock(sql`select from sign_in_codes for update`, [
      verifyCode(email, code),
      verifyCode(email, code),
      verifyCode(email, code),
    ])

    expect(listSortedStatuses(responses)).toEqual([200, 401, 401])
  })

  it.each([
    [4, 200],
    [5, 429],
  ])('answers the right code after %i wrong attempts with %i', async (attemptCount, expectedStatus) => {
    const code = await receiveCode(email)
    await sendWrongCodes(code, attemptCount)

    const response = await verifyCode(email, code)

    expect(response.status).toBe(expectedStatus)
  })

  it('compares only five of many concurrent guesses', async () => {
    const responses = await sendWrongCodes(await receiveCode(email), 8)

    expect(listSortedStatuses(responses)).toEqual([401, 401, 401, 401, 401, 429, 429, 429])
  })

  it('returns 429 for a new code after 15 wrong attempts in a day', async () => {
    await sendWrongCodes(await receiveCode(email), 5)
    await sendWrongCodes(await receiveCode(email), 5)
    await sendWrongCodes(await receiveCode(email), 5)

    const response = await verifyCode(email, await receiveCode(email))

    expect(response).toMatchObject({ status: 429, body: { code: 'ADDRESS_ATTEMPT_LIMIT' } })
  })

  it('does not count a successful sign-in as a wrong attempt', async () => {
    await consumePoints('ADDRESS_ATTEMPT_LIMIT', email, 14)
    await verifyCode(email, await receiveCode(email)).expect(200)

    const response = await verifyCode(email, await receiveCode(email))

    expect(response.status).toBe(200)
  })
})
