import {
  accountDeletionSchema,
  isProfileComplete,
  onboardingSchema,
  profileDetailsSchema,
  profileUpdateSchema,
} from '..'
import { listMessages } from './schemaErrors'

describe('profileDetailsSchema', () => {
  const details = { displayName: 'Ann', region: null }

  it.each([
    ['displayName', 1, ['Enter a name of at least 2 characters.']],
    ['displayName', 2, []],
    ['displayName', 40, []],
    ['displayName', 41, ['Use 40 characters or fewer.']],
    ['region', 60, []],
    ['region', 61, ['Use 60 characters or fewer.']],
  ])('for a %s of %d characters gives the errors %j', (fieldName, length, expected) => {
    expect(listMessages(profileDetailsSchema, { ...details, [fieldName]: 'a'.repeat(length) })).toEqual(expected)
  })

  it('parses a blank region as null', () => {
    expect(profileDetailsSchema.parse({ ...details, region: ' ' }).region).toBeNull()
  })
})

describe('onboardingSchema', () => {
  it.each([
    [true, []],
    [false, ['Accept the terms to continue.']],
    [undefined, ['Accept the terms to continue.']],
  ])('for termsAccepted %s gives the errors %j', (termsAccepted, expected) => {
    expect(listMessages(onboardingSchema, { displayName: 'Ann', termsAccepted })).toEqual(expected)
  })
})

describe('profileUpdateSchema', () => {
  it('adds no defaults for absent fields', () => {
    expect(profileUpdateSchema.parse({ notifyEvents: true })).toStrictEqual({ notifyEvents: true })
  })

  it('drops the role', () => {
    expect(profileUpdateSchema.parse({ role: 'editor' })).toStrictEqual({})
  })
})

describe('accountDeletionSchema', () => {
  it.each(['DELETE', 'DELETE '])('accepts %j', (confirmation) => {
    expect(accountDeletionSchema.parse({ confirmation })).toEqual({ confirmation: 'DELETE' })
  })

  it.each(['', 'delete', 'Delete', 'DELETE ME'])('rejects %j', (confirmation) => {
    expect(listMessages(accountDeletionSchema, { confirmation })).toEqual(['Type DELETE, in capitals, to confirm.'])
  })
})

describe('isProfileComplete', () => {
  it.each([
    ['Ann', true, true],
    ['Ann', false, false],
    [null, true, false],
  ])('for displayName %j and termsAccepted %s returns %s', (displayName, termsAccepted, expected) => {
    expect(isProfileComplete({ displayName, termsAccepted })).toBe(expected)
  })
})
