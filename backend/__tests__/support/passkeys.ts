import { createAuthenticator } from './authenticator'
import { api } from './testServer'

export const fetchRegistrationOptions = async (member) =>
  (await api.post('/api/me/passkey-challenges').set(member.authHeader).expect(200)).body

export const fetchSignInOptions = async () => (await api.post('/api/auth/passkey-challenges').expect(200)).body

export const postRegistration = (member, registration) =>
  api.post('/api/me/passkeys').set(member.authHeader).send(registration)

export const postAssertion = (assertion) => api.post('/api/auth/passkey-sessions').send(assertion)

/** Registers a passkey for `member` and returns it with the authenticator that holds its private key. */
export const createPasskey = async (member) => {
  const authenticator = createAuthenticator()
  const registration = authenticator.createRegistration(await fetchRegistrationOptions(member))
  const { body: passkey } = await postRegistration(member, registration).expect(201)
  return { ...passkey, authenticator }
}

/** Answers a new sign-in challenge; `overrides` makes the authenticator deviate from the server's options. */
export const createAssertion = async ({ authenticator }, overrides = {}) =>
  authenticator.createAssertion({ ...(await fetchSignInOptions()), ...overrides })
