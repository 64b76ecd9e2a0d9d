import { once } from 'node:events'
import { SMTPServer } from 'smtp-server'
import supertest from 'supertest'
import { createApp } from '../../src/app'
import { createSmtpMailGateway } from '../../src/gateways/mailGateway'
import { listTablesContaining, runSql } from '../support/database'
import { consumePoints, createMember, generateEmail, runConcurrently } from '../support/factories'
import { listSortedStatuses, receiveCode, requestCode } from '../support/requests'
import { context, logMessages, sentMail } from '../support/testServer'

let email

beforeEach(async () => {
  email = generateEmail()
  // Every request comes from one IP address, whose counter would otherwise carry over.
  await runSql('delete from rate_limits')
})

afterEach(() => jest.restoreAllMocks())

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

  it('does not count an unsent code against the address', async () => {
    await consumePoints('ADDRESS_CODE_LIMIT', email, 4)
    jest.spyOn(context.mailGateway, 'sendMail').mockRejectedValueOnce(new Error('SMTP delivery failed'))
    await requestCode(email).expect(503)

    const response = await requestCode(email)

    expect(response.status).toBe(204)
  })
})

describe('behind one trusted proxy', () => {
  it.each([
    ['192.0.2.2, 192.0.2.1', 429],
    ['192.0.2.1, 192.0.2.2', 204],
  ])('the IP address limit applies to the last entry of X-Forwarded-For: %s', async (header, expectedStatus) => {
    const app = createApp({ ...context, config: { ...context.config, TRUST_PROXY_HOPS: 1 } })
    await consumePoints('NETWORK_CODE_LIMIT', '192.0.2.1', 60)

    const response = await supertest(app).post('/api/auth/codes').set('X-Forwarded-For', header).send({ email })

    expect(response.status).toBe(expectedStatus)
  })
})

describe('when the SMTP server refuses the recipient', () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`Unknown recipient ${address}`)),
  })

  beforeAll(() => once(smtpServer.listen(0, '127.0.0.1'), 'listening'))

  beforeEach(() => {
    const smtpUrl = `smtp://127.0.0.1:${smtpServer.server.address().port}`
    jest.replaceProperty(context, 'mailGateway', createSmtpMailGateway(smtpUrl, context.config.MAIL_FROM))
  })

  afterAll(() => new Promise((resolve) => smtpServer.close(resolve)))

  it('the response is 503', async () => {
    expect(await requestCode(email)).toMatchObject({ status: 503, body: { code: 'MAIL_UNAVAILABLE' } })
  })

  it('the log has the SMTP status but not the address', async () => {
    await requestCode(email)

    expect(logMessages.join()).toContain('responseCode=550')
    expect(logMessages.join()).not.toContain(email)
  })
})
