import { createAuthenticator } from '../support/authenticator'
import { createMember } from '../support/factories'
import {
  createAssertion,
  createPasskey,
  fetchRegistrationOptions,
  postAssertion,
  postRegistration,
} from '../support/passkeys'
import { fetchItems } from '../support/requests'
import { api } from '../support/testServer'

const INVALID_PASSKEY_REFUSAL = { status: 400, body: { code: 'PASSKEY_INVALID' } }

let member

beforeEach(async () => {
  member = await createMember()
})

describe('POST /api/me/passkey-challenges', () => {
  it('asks for a discoverable, user-verified credential without attestation', async () => {
    expect(await fetchRegistrationOptions(member)).toMatchObject({
      rp: { id: 'teledial.example' },
      attestation: 'none',
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    })
  })

  it('gives an account the same user handle every time', async () => {
    const firstOptions = await fetchRegistrationOptions(member)

    expect((await fetchRegistrationOptions(member)).user.id).toBe(firstOptions.user.id)
  })

  it('excludes the credentials that the account already has', async () => {
    const { authenticator } = await createPasskey(member)

    const options = await fetchRegistrationOptions(member)

    expect(options.excludeCredentials).toMatchObject([{ id: authenticator.credentialId }])
  })
})

describe('POST /api/me/passkeys', () => {
  it('adds a passkey to the list of that member only', async () => {
    const { id, createdAt } = await createPasskey(member)
    await createPasskey(await createMember())

    expect(await fetchItems('/api/me/passkeys', member)).toEqual([{ id, createdAt, lastUsedAt: null }])
  })

  it.each([
    { origin: 'https://other.example' },
    { rpId: 'other.example' },
    { challenge: 'unknown' },
    { isUserVerified: false },
  ])('refuses a response with %j', async (overrides) => {
    const options = { ...(await fetchRegistrationOptions(member)), ...overrides }

    const response = await postRegistration(member, createAuthenticator().createRegistration(options))

    expect(response).toMatchObject(INVALID_PASSKEY_REFUSAL)
  })

  it('refuses a challenge that was issued to another member', async () => {
    const options = await fetchRegistrationOptions(await createMember())

    const response = await postRegistration(member, createAuthenticator().createRegistration(options))

    expect(response).toMatchObject(INVALID_PASSKEY_REFUSAL)
  })

  it('refuses a challenge that has been used', async () => {
    const options = await fetchRegistrationOptions(member)
    await postRegistration(member, createAuthenticator().createRegistration(options)).expect(201)

    const response = await postRegistration(member, createAuthenticator().createRegistration(options))

    expect(response).toMatchObject(INVALID_PASSKEY_REFUSAL)
  })

  it('returns 409 for a credential id that another account has', async () => {
    const { authenticator } = await createPasskey(await createMember())
    const registration = authenticator.createRegistration(await fetchRegistrationOptions(member))

    expect((await postRegistration(member, registration)).status).toBe(409)
  })
})

describe('DELETE /api/me/passkeys/:passkeyId', () => {
  it('stops the passkey from signing in', async () => {
    const passkey = await createPasskey(member)

    await api.delete(`/api/me/passkeys/${passkey.id}`).set(member.authHeader).expect(204)

    expect((await postAssertion(await createAssertion(passkey))).status).toBe(401)
  })
})
