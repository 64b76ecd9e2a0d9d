import { canTransitionListing, isListingOpen, LISTING_STATUSES, listingInputSchema } from '..'
import { listFieldErrors } from './schemaErrors'

const LISTING = { priceGbp: '£25,000', locationArea: 'Kent', contactMethod: 'email', contactValue: 'ann@example.com' }

const listErrors = (overrides) => listFieldErrors(listingInputSchema, { ...LISTING, ...overrides })

describe('listingInputSchema', () => {
  it('parses a listing without a description', () => {
    expect(listingInputSchema.parse(LISTING)).toEqual({ ...LISTING, priceGbp: 25_000, description: '' })
  })

  it.each([
    ['phone', '020 7946 0123', '+442079460123'],
    ['message', '07700 900123', '+447700900123'],
  ])('normalizes the number for contactMethod %s', (contactMethod, contactValue, expected) => {
    expect(listingInputSchema.parse({ ...LISTING, contactMethod, contactValue }).contactValue).toBe(expected)
  })

  it.each([
    ['email', '07700 900123', 'e-mail address'],
    ['phone', 'ann@example.com', 'phone number'],
    ['message', '020 7946 0123', 'mobile number'],
  ])('for contactMethod %s rejects %s', (contactMethod, contactValue, expectedText) => {
    expect(listErrors({ contactMethod, contactValue })).toEqual([
      ['contactValue', expect.stringContaining(expectedText)],
    ])
  })

  it.each(['London SW1', 'TN13', 'Stoke-on-Trent', 'Near M25 J10', 'Ynys Môn'])(
    'accepts the area %j',
    (locationArea) => {
      expect(listErrors({ locationArea })).toEqual([])
    },
  )

  it.each(['SW1A 1AA', 'sw1a1aa', 'M1  1AE', 'Leeds, LS1 4AP', 'LS1 - 4AP', 'LS1–4AP', 'LS1. 4AP', 'LS1\u200B 4AP'])(
    'rejects the full postcode in %j',
    (locationArea) => {
      expect(listErrors({ locationArea })).toEqual([['locationArea', expect.stringContaining('full postcode')]])
    },
  )

  it.each([
    ['locationArea', 2],
    ['locationArea', 60],
    ['description', 4000],
  ])('accepts a %s of %d characters', (fieldName, length) => {
    expect(listErrors({ [fieldName]: 'a'.repeat(length) })).toEqual([])
  })

  it.each([
    ['locationArea', 'Enter a town or county.', 'K'],
    ['locationArea', 'Use 60 characters or fewer.', 'a'.repeat(61)],
    ['description', 'Use 4,000 characters or fewer.', 'a'.repeat(4001)],
    ['contactMethod', 'Choose how buyers should contact you.', 'fax'],
  ])('rejects %s with "%s"', (fieldName, expectedMessage, value) => {
    expect(listErrors({ [fieldName]: value })).toEqual([[fieldName, expectedMessage]])
  })
})

describe('canTransitionListing', () => {
  it.each([
    ['draft', ['active', 'withdrawn', 'hidden']],
    ['active', ['sold', 'withdrawn', 'hidden']],
    ['sold', ['hidden']],
    ['withdrawn', ['hidden']],
    ['hidden', []],
  ])('lets %s become only %j', (currentStatus, expectedStatuses) => {
    expect(LISTING_STATUSES.filter((status) => canTransitionListing(currentStatus, status))).toEqual(expectedStatuses)
  })
})

describe('isListingOpen', () => {
  it('is true only for draft and active', () => {
    expect(LISTING_STATUSES.filter((status) => isListingOpen({ status }))).toEqual(['draft', 'active'])
  })
})
