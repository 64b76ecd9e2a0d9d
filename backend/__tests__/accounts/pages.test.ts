import { consumePoints, createMember, generateEmail } from '../support/factories'
import { fetchProfile, getWrongCode, readMailedCode } from '../support/requests'
import { api } from '../support/testServer'

const FORM_PATHS = ['/delete-account', '/delete-account/confirmation']

const submitForm = (path, fields) => api.post(path).type('form').send(fields)

const submitConfirmation = (fields) => submitForm('/delete-account/confirmation', fields)

/** Completes the first step of the form and returns valid fields for the second. */
const startDeletion = async (email) => {
  await submitForm('/delete-account', { email }).expect(200)
  return { email, code: readMailedCode(), confirmation: 'DELETE' }
}

const listAlerts = (response) => [...response.text.matchAll(/<p role="alert">(.*?)<\/p>/g)].map((match) => match[1])

describe('the public pages', () => {
  it.each([
    ['/privacy', 'Privacy'],
    ['/terms', 'Terms of use'],
    ['/support', 'Support'],
    ['/delete-account', 'Delete your account'],
  ])('serve %s to a visitor', async (path, title) => {
    const response = await api.get(path)

    expect(response).toMatchObject({ status: 200, type: 'text/html' })
    expect(response.text).toContain(`<h1>${title}</h1>`)
  })

  it.each(['/privacy', '/terms', '/support'])('link %s to the configured support address', async (path) => {
    expect((await api.get(path)).text).toContain('href="mailto:support@teledial.example"')
  })
})

describe('the account deletion form', () => {
  it('carries the address to the confirmation step', async () => {
    const response = await submitForm('/delete-account', { email: ' Jo@Example.com' })

    expect(response.text).toContain('<input name="email" type="hidden" value="jo@example.com">')
  })

  it('deletes the account that the mailed code proves', async () => {
    const member = await createMember()

    const response = await submitConfirmation(await startDeletion(member.email))

    expect(response.text).toContain('Your account is deleted')
    expect((await fetchProfile(member)).status).toBe(401)
  })

  it('says when the proven address has no account', async () => {
    const response = await submitConfirmation(await startDeletion(generateEmail()))

    expect(response.text).toContain('Nothing to delete')
  })

  it('keeps the account and shows a message for a wrong code', async () => {
    const member = await createMember()
    const fields = await startDeletion(member.email)

    const response = await submitConfirmation({ ...fields, code: getWrongCode(fields.code) })

    expect(listAlerts(response)).toEqual([expect.stringContaining('That code is wrong')])
    expect((await fetchProfile(member)).status).toBe(200)
  })

  it('keeps the code in the form, and usable, when DELETE is mistyped', async () => {
    const fields = await startDeletion(generateEmail())

    const response = await submitConfirmation({ ...fields, confirmation: 'delet' }).expect(400)

    expect(response.text).toContain(`value="${fields.code}"`)
    expect((await submitConfirmation(fields)).status).toBe(200)
  })

  it('shares the limit on codes with the app', async () => {
    const email = generateEmail()
    await consumePoints('ADDRESS_CODE_LIMIT', email, 5)

    const response = await submitForm('/delete-account', { email }).expect(429)

    expect(listAlerts(response)).toEqual([expect.stringContaining('5 codes an hour')])
  })

  it.each(FORM_PATHS)('shows a message at %s for an invalid address', async (path) => {
    const response = await submitForm(path, { email: 'jo', code: '123456', confirmation: 'DELETE' })

    expect(listAlerts(response)).toEqual([expect.stringContaining('Enter an e-mail address')])
  })

  it.each(FORM_PATHS)('escapes submitted text at %s', async (path) => {
    const markup = '"><script>alert(1)</script>'

    const response = await submitForm(path, { email: markup, code: markup, confirmation: markup })

    expect(response.text).toContain('&quot;&gt;&lt;script&gt;')
    expect(response.text).not.toContain('<script>')
  })

  it.each(FORM_PATHS)('shows a message at %s for a body that is not a form', async (path) => {
    const response = await api.post(path).send({ email: { toString: 1 } })

    expect(response.status).toBe(400)
    expect(listAlerts(response)).toHaveLength(1)
  })
})
