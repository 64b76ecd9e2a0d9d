import { passkeyAssertionSchema, passkeyRegistrationSchema } from '..'

const CREDENTIAL = { id: 'a-b_c', rawId: 'YWI=' }

describe('passkeyRegistrationSchema', () => {
  const registration = { ...CREDENTIAL, response: { clientDataJSON: 'e30', attestationObject: 'oA' } }

  it('supplies type and clientExtensionResults when they are absent', () => {
    expect(passkeyRegistrationSchema.parse(registration)).toEqual({
      ...registration,
      type: 'public-key',
      clientExtensionResults: {},
    })
  })

  it.each([
    ['an empty id', { id: '' }],
    ['an id outside the base64url alphabet', { id: 'a+b/c' }],
    ['an id of 1401 characters', { id: 'a'.repeat(1401) }],
    ['another credential type', { type: 'password' }],
    ['a response without attestationObject', { response: { clientDataJSON: 'e30' } }],
  ])('rejects %s', (_description, overrides) => {
    expect(passkeyRegistrationSchema.safeParse({ ...registration, ...overrides }).success).toBe(false)
  })
})

describe('passkeyAssertionSchema', () => {
  it.each([
    [{ signature: 'c2ln' }, true],
    [{ signature: 'c2ln', userHandle: 'dXNlcg' }, true],
    [{ userHandle: 'dXNlcg' }, false],
  ])('accepts a response with %j: %s', (fields, expected) => {
    const response = { clientDataJSON: 'e30', authenticatorData: 'AAAA', ...fields }

    expect(passkeyAssertionSchema.safeParse({ ...CREDENTIAL, response }).success).toBe(expected)
  })
})
