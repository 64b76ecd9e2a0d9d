import fc from 'fast-check'

export const PROPERTY_OPTIONS = { seed: 928, numRuns: 200 }

/** Whitespace and invisible characters that come with pasted text. */
export const paddingArbitrary = fc.string({
  unit: fc.constantFrom(' ', '\n', '\t', '\u00A0', '\u200B', '\u200E', '\u202A', '\u202C', '\uFEFF'),
  maxLength: 3,
})

/** Creates an arbitrary string of exactly `length` characters from `alphabet`. */
export const createCodeArbitrary = (length: number, alphabet = '0123456789') =>
  fc.string({ unit: fc.constantFrom(...alphabet), minLength: length, maxLength: length })
