import { codeRequestSchema, codeVerificationSchema } from '..'
import { listFieldErrors } from './schemaErrors'

const email = 'ann@example.com'

describe('codeRequestSchema', () => {
  it('trims and lower-cases the address', () => {
    expect(codeRequestSchema.parse({ email: ' Ann@Example.com ' })).toEqual({ email })
  })
})

describe('codeVerificationSchema', () => {
  it.each(['012345', '012 345', ' 0 1 2 3 4 5\n', '012-345', '\u200E012345', '０１２３４５'])('parses %j', (code) => {
    expect(codeVerificationSchema.parse({ email, code }).code).toBe('012345')
  })

  it.each(['', '12345', '1234567', '12345a', 'abc', 123456, undefined])('asks for six digits instead of %j', (code) => {
    expect(listFieldErrors(codeVerificationSchema, { email, code })).toEqual([
      ['code', 'Enter the six digits from the e-mail.'],
    ])
  })
})
