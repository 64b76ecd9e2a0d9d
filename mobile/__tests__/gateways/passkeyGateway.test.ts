import { passkeyAssertionSchema, passkeyRegistrationSchema } from '@teledial/domain'
import { NativeModules, Platform } from 'react-native'
import { nativePasskeyGateway } from '../../gateways/passkeyGateway'
import { translateText } from '../../lang/i18n'

// Only the native module is mocked, so the library's own encoding and error mapping run.
jest.mock('react-native-passkey', () => {
  jest.requireActual('react-native').NativeModules.Passkey = { create: jest.fn(), get: jest.fn() }
  return jest.requireActual('react-native-passkey')
})

const CREATION_OPTIONS = {
  challenge: 'Y2hhbGxlbmdl-_8',
  rp: { name: 'Teledial', id: 'teledial.example' },
  user: { id: 'dXNlcg', name: 'ann@example.com', displayName: 'Ann' },
  pubKeyCredParams: [{ alg: -7, type: 'public-key' }],
  excludeCredentials: [{ id: 'b2xk', type: 'public-key' }],
  authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
  attestation: 'none',
  extensions: { credProps: true },
  hints: [],
}
const REQUEST_OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'teledial.example', allowCredentials: [] }

/** iOS resolves to an object without its nil fields; Android resolves to the credential provider's JSON text. */
const buildNativeCredential = (response) => {
  const credential = { id: 'a-b_', rawId: 'a-b_', type: 'public-key', response }
  return Platform.select({
    ios: credential,
    android: JSON.stringify({ ...credential, clientExtensionResults: { credProps: { rk: true } } }),
  })
}

const setOsVersion = (versions) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select(versions))

beforeEach(() => setOsVersion({ ios: '18.0', android: 28 }))

it.each([
  [{ ios: '15.0', android: 28 }, true],
  [{ ios: '14.8', android: 27 }, false],
])('reports support on %j as %s', (versions, expected) => {
  setOsVersion(versions)

  expect(nativePasskeyGateway.isSupported()).toBe(expected)
})

it("passes the backend's creation options to the OS unchanged", async () => {
  await nativePasskeyGateway.createCredential(CREATION_OPTIONS)

  expect(JSON.parse(NativeModules.Passkey.create.mock.lastCall[0])).toEqual(CREATION_OPTIONS)
})

it("returns a registration that the backend's schema accepts", async () => {
  const response = { clientDataJSON: 'e30', attestationObject: 'oA' }
  NativeModules.Passkey.create.mockResolvedValueOnce(buildNativeCredential(response))

  const credential = await nativePasskeyGateway.createCredential(CREATION_OPTIONS)

  expect(passkeyRegistrationSchema.parse(credential).response).toEqual(response)
})

it("returns an assertion that the backend's schema accepts", async () => {
  const response = { clientDataJSON: 'e30', authenticatorData: 'AAAA', signature: 'c2ln', userHandle: 'dXNlcg' }
  NativeModules.Passkey.get.mockResolvedValueOnce(buildNativeCredential(response))

  const credential = await nativePasskeyGateway.getCredential(REQUEST_OPTIONS)

  expect(passkeyAssertionSchema.parse(credential).response).toEqual(response)
})

it('resolves to null when the user cancels', async () => {
  NativeModules.Passkey.get.mockRejectedValueOnce({ code: 'UserCancelled' })

  expect(await nativePasskeyGateway.getCredential(REQUEST_OPTIONS)).toBeNull()
})

it.each([
  ['NoCredentials', 'passkeys.noneOnDevice'],
  ['RequestFailed', 'passkeys.promptFailed'],
])('explains the sign-in error %s with %s', async (code, expectedKey) => {
  NativeModules.Passkey.get.mockRejectedValueOnce({ code })

  await expect(nativePasskeyGateway.getCredential(REQUEST_OPTIONS)).rejects.toThrow(translateText(expectedKey))
})

it.each([
  ['CredentialAlreadyExists', 'passkeys.alreadyOnDevice'],
  ['NoCreateOption', 'passkeys.unsupported'],
])('explains the creation error %s with %s', async (code, expectedKey) => {
  NativeModules.Passkey.create.mockRejectedValueOnce({ code })

  await expect(nativePasskeyGateway.createCredential(CREATION_OPTIONS)).rejects.toThrow(translateText(expectedKey))
})
