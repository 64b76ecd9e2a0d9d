import { sql } from 'drizzle-orm'
import { listTablesContaining, runSql, sendBehindLock } from '../support/database'
import { consumePoints, createMember, generateEmail, runConcurrently } from '../support/factories'
import { getWrongCode, listSortedStatuses, receiveCode, requestCode, verifyCode } from '../support/requests'
import { api, context, sentMail } from '../support/testServer'

let email

beforeEach(async () => {
  email = generateEmail()
  // Every request comes from one IP address, whose counter would otherwise carry over.
  await runSql('delete from rate_limits')
})

afterEach(() => jest.restoreAllMocks())

const sendWrongCodes = (code, attemptCount) =>
  runConcurrently(attemptCount, () => verifyCode(email, getWrongCode(code)))

describe('POST /api/auth/codes', () => {
  it('mails a six-digit code to the trimmed, lower-cased address', async () => {
    const response = await requestCode('  Jo.Bloggs+928@Example.com ')

    expect(response.status).toBe(204)
    expect(sentMail).toMatchObject([{ to: 'jo.bloggs+928@example.com', text: expect.stringMatching(/\b\d{6}\b/) }])
  })

  it('answers the same for an address with an account and one without', async () => {
    const member = await createMember()

    const responses = await Promise.all([requestCode(member.email), requestCode(email)])

    expect(listSortedStatuses(responses)).toEqual([204, 204])
  })

  it('does not store the address', async () => {
    await receiveCode(email)

    expect(await listTablesContaining(email)).toEqual([])
  })

  it('does not store the code in clear', async () => {
    const code = await receiveCode(email)

    expect(await listTablesContaining(code)).not.toContain('public.sign_in_codes')
  })

  it.each(['', 'jo', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 42, null])(
    'returns a field error for the address %j',
    async (address) => {
      const response = await requestCode(address)

      expect(response).toMatchObject({ status: 400, body: { fieldErrors: { email: expect.any(String) } } })
    },
  )

  it('returns 429 with Retry-After for the sixth code to an address in an hour', async () => {
    await runConcurrently(5, () => requestCode(email).expect(204))

    const response = await requestCode(email)

    expect(response).toMatchObject({ status: 429, body: { code: 'ADDRESS_CODE_LIMIT' } })
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0)
  })

  it('returns 429 for the 61st code from an IP address, whatever X-Forwarded-For claims', async () => {
    await consumePoints('NETWORK_CODE_LIMIT', '127.0.0.1', 59)
    await receiveCode(generateEmail())

    const response = await requestCode(email).set('X-Forwarded-For', '192.0.2.1')

    expect(response).toMatchObject({ status: 429, body: { code: 'NETWORK_CODE_LIMIT' } })
  })

  it('returns 503 when the mail cannot be sent', async () => {
    jest.spyOn(context.mailGateway, 'sendMail').mockRejectedValue(new Error('SMTP delivery failed'))

    const response = await requestCode(email)

    expect(response).toMatchObject({ status: 503, body: { code: 'MAIL_UNAVAILABLE' } })
  })

  it('does not count an unsent code against the address', async () => {
    await consumePoints('ADDRESS_CODE_LIMIT', email, 4)
    jest.spyOn(context.mailGateway, 'sendMail').mockRejectedValueOnce(new Error('SMTP delivery failed'))
    await requestCode(email).expect(503)

    const response = await requestCode(email)

    expect(response.status).toBe(204)
  })
})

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
