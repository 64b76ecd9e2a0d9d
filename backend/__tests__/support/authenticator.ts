import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto'
import { isoCBOR } from '@simplewebauthn/server/helpers'

const DEFAULT_ORIGIN = 'https://teledial.example'

const USER_PRESENT_FLAG = 0x01
const USER_VERIFIED_FLAG = 0x04
const CREDENTIAL_DATA_FLAG = 0x40

const encodeBase64Url = (content) => Buffer.from(content).toString('base64url')

const computeDigest = (content) => createHash('sha256').update(content).digest()

/** Encodes a P-256 public key as an ES256 COSE key (RFC 9053). */
const encodeCoseKey = (publicKey) => {
  const { x, y } = publicKey.export({ format: 'jwk' })
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  )
}

const buildAuthenticatorData = ({ rpId, isUserVerified = true, counter = 0, credentialData = [] }) => {
  const flags =
    USER_PRESENT_FLAG | (isUserVerified ? USER_VERIFIED_FLAG : 0) | (credentialData.length ? CREDENTIAL_DATA_FLAG : 0)
  const counterBytes = Buffer.alloc(4)
  counterBytes.writeUInt32BE(counter)
  return Buffer.concat([computeDigest(rpId), Buffer.of(flags), counterBytes, ...credentialData])
}

/** Creates a software WebAuthn authenticator that holds one discoverable credential. */
export const createAuthenticator = () => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const credentialId = randomBytes(16)
  const credential = { id: encodeBase64Url(credentialId), rawId: encodeBase64Url(credentialId), type: 'public-key' }
  let storedUserHandle

  return {
    credentialId: credential.id,

    createRegistration: ({ challenge, rp, user, origin = DEFAULT_ORIGIN, ...overrides }) => {
      storedUserHandle = user.id
      const aaguid = Buffer.alloc(16)
      const credentialData = [aaguid, Buffer.of(0, credentialId.length), credentialId, encodeCoseKey(publicKey)]
      const authData = buildAuthenticatorData({ rpId: rp.id, credentialData, ...overrides })
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }))
      const response = {
        clientDataJSON: encodeBase64Url(JSON.stringify({ type: 'webauthn.create', challenge, origin })),
        attestationObject: encodeBase64Url(isoCBOR.encode(attestation)),
      }
      return { ...credential, response }
    },

    createAssertion: ({ challenge, origin = DEFAULT_ORIGIN, userHandle = storedUserHandle, ...options }) => {
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin })
      const authenticatorData = buildAuthenticatorData(options)
      const signature = sign('sha256', Buffer.concat([authenticatorData, computeDigest(clientData)]), privateKey)
      const response = {
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(signature),
        userHandle,
      }
      return { ...credential, response }
    },
  }
}
