import { pushDataSchema, pushTokenSchema } from '..'

const ID = '3f2b8c1e-7a4d-4e9b-8c55-0d1e2f3a4b5c'

describe('pushTokenSchema', () => {
  it.each([
    [1, 'ios', true],
    [512, 'android', true],
    [0, 'ios', false],
    [513, 'ios', false],
    [64, 'web', false],
  ])('accepts a token of %d characters for %s: %s', (length, platform, expected) => {
    expect(pushTokenSchema.safeParse({ token: 'a'.repeat(length), platform }).success).toBe(expected)
  })
})

describe('pushDataSchema', () => {
  it.each([{ eventId: ID }, { carId: ID, listingId: ID }])('accepts %j', (data) => {
    expect(pushDataSchema.parse(data)).toEqual(data)
  })

  it.each([{}, { carId: ID }, { eventId: '1' }, null])('rejects %j', (data) => {
    expect(pushDataSchema.safeParse(data).success).toBe(false)
  })
})
