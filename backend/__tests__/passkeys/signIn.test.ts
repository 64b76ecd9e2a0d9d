import { listPasskeyOrigins } from '../../src/utils/passkeyOrigins'
import { createAuthenticator } from '../support/authenticator'
import { runSql } from '../support/database'
import { consumePoints, createMember } from '../support/factories'
import {
  createAssertion,
  createPasskey,
  fetchRegistrationOptions,
  fetchSignInOptions,
  postAssertion,
} from '../support/passkeys'
import { deleteAccount, fetchItems } from '../support/requests'
import { api, context } from '../support/testServer'

const ANDROID_FINGERPRINT =
  'FA:C6:17:45:DC:09:03:78:6F:B9:ED:E6:2A:96:2B:39:9F:73:48:F0:BB:6F:89:9B:83:32:66:75:91:03:3B:9C'
const ANDROID_ORIGIN = 'android:apk-key-hash:-sYXRdwJA3hvue3mKpYrOZ9zSPC7b4mbgzJmdZEDO5w'
const PASSKEY_REFUSAL = { status: 401, body: { code: 'PASSKEY_REFUSED' } }

afterEach(() => jest.restoreAllMocks())

const configureNativeApps = () => {
  jest.replaceProperty(context, 'config', {
    ...context.config,
    IOS_APP_ID: 'ABCDE12345.example.teledial',
    ANDROID_PACKAGE_NAME: 'example.teledial',
    ANDROID_CERT_FINGERPRINTS: [ANDROID_FINGERPRINT],
  })
  jest.replaceProperty(context, 'passkeyOrigins', listPasskeyOrigins(context.config))
}

describe('signing in with a passkey', () => {
  let member
  let passkey

  beforeEach(async () => {
    await runSql('delete from rate_limits')
    member = await createMember()
    passkey = await createPasskey(member)
  })

  const signIn = async (overrides) => postAssertion(await createAssertion(passkey, overrides))

  it('needs no address and requires user verification', async () => {
    expect(await fetchSignInOptions()).toMatchObject({ allowCredentials: [], userVerification: 'required' })
  })

  it('returns a session of the account that owns it', async () => {
    expect((await signIn()).body).toMatchObject({ token: expect.any(String), profile: { id: member.id } })
  })

  it('records the time of use', async () => {
    await signIn()

    expect(await fetchItems('/api/me/passkeys', member)).toMatchObject([{ lastUsedAt: expect.any(String) }])
  })

  it('accepts the origin of a configured Android certificate', async () => {
    configureNativeApps()

    expect((await signIn({ origin: ANDROID_ORIGIN })).status).toBe(200)
  })

  it.each([
    { origin: 'https://other.example' },
    { origin: ANDROID_ORIGIN },
    { rpId: 'other.example' },
    { challenge: 'unknown' },
    { challenge: '\0' },
    { challenge: { nested: true } },
    { isUserVerified: false },
  ])('refuses an assertion with %j', async (overrides) => {
    expect(await signIn(overrides)).toMatchObject(PASSKEY_REFUSAL)
  })

  it('refuses a replayed assertion', async () => {
    const assertion = await createAssertion(passkey)
    await postAssertion(assertion).expect(200)

    expect(await postAssertion(assertion)).toMatchObject(PASSKEY_REFUSAL)
  })

  it('refuses an expired challenge', async () => {
    const assertion = await createAssertion(passkey)
    await runSql("update passkey_challenges set expires_at = expires_at - interval '5 minutes 1 second'")

    expect(await postAssertion(assertion)).toMatchObject(PASSKEY_REFUSAL)
  })

  it('refuses a registration challenge', async () => {
    const { challenge } = await fetchRegistrationOptions(member)

    expect(await signIn({ challenge })).toMatchObject(PASSKEY_REFUSAL)
  })

  it('refuses the user handle of another account', async () => {
    const { user } = await fetchRegistrationOptions(await createMember())

    expect(await signIn({ userHandle: user.id })).toMatchObject(PASSKEY_REFUSAL)
  })

  it('refuses an assertion without a user handle', async () => {
    const assertion = await createAssertion(passkey)
    delete assertion.response.userHandle

    expect(await postAssertion(assertion)).toMatchObject(PASSKEY_REFUSAL)
  })

  it('refuses the signature of another assertion', async () => {
    const assertion = await createAssertion(passkey)
    assertion.response.signature = (await createAssertion(passkey)).response.signature

    expect(await postAssertion(assertion)).toMatchObject(PASSKEY_REFUSAL)
  })

  it('refuses an unknown credential', async () => {
    const authenticator = createAuthenticator()
    authenticator.createRegistration(await fetchRegistrationOptions(member))

    expect(await postAssertion(await createAssertion({ authenticator }))).toMatchObject(PASSKEY_REFUSAL)
  })

  it('refuses the passkey of a deleted account', async () => {
    await deleteAccount(member)

    expect(await signIn()).toMatchObject(PASSKEY_REFUSAL)
  })

  it.each([
    [0, 0, 200],
    [5, 2 ** 32 - 1, 200],
    [5, 5, 401],
    [5, 0, 401],
  ])('after counter=%i answers counter=%i with %i', async (storedCounter, counter, expectedStatus) => {
    await signIn({ counter: storedCounter })

    expect((await signIn({ counter })).status).toBe(expectedStatus)
  })

  it('returns 429 for the 121st challenge to an IP address in an hour', async () => {
    await consumePoints('PASSKEY_CHALLENGE_LIMIT', '127.0.0.1', 120)

    expect((await api.post('/api/auth/passkey-challenges')).status).toBe(429)
  })
})

describe('the association files', () => {
  const fetchFile = async (name) =>
    (
      await api
        .get(`/.well-known/${name}`)
        .expect(200)
        .expect('Content-Type', /^application\/json/)
    ).body

  it('name the iOS app', async () => {
    configureNativeApps()

    expect(await fetchFile('apple-app-site-association')).toEqual({
      webcredentials: { apps: ['ABCDE12345.example.teledial'] },
    })
  })

  it('name the Android app', async () => {
    configureNativeApps()

    expect(await fetchFile('assetlinks.json')).toEqual([
      {
        relation: ['delegate_permission/common.get_login_creds', 'delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'example.teledial',
          sha256_cert_fingerprints: [ANDROID_FINGERPRINT],
        },
      },
    ])
  })

  it('name no app when none is configured', async () => {
    expect(await fetchFile('apple-app-site-association')).toEqual({ webcredentials: { apps: [] } })
    expect(await fetchFile('assetlinks.json')).toEqual([])
  })
})
