import fc from 'fast-check'
import { createNotesSchema, createTextSchema, makeOptional } from '../src/textFields'
import { paddingArbitrary, PROPERTY_OPTIONS } from './arbitraries'
import { listMessages } from './schemaErrors'

const textSchema = createTextSchema({ minLength: 2, maxLength: 10, requiredMessage: 'Enter a name.' })

describe('createTextSchema', () => {
  it.each([
    ['trims the ends', '  Ann ', 'Ann'],
    ['collapses whitespace', 'Ann \n\t Lee', 'Ann Lee'],
    ['composes accents', 'Zoe\u0308', 'Zoë'],
    ['removes direction marks', '\u202A Ann\u202E Lee\u202C', 'Ann Lee'],
    ['keeps the joiner inside an emoji', '👩\u200D🔧', '👩\u200D🔧'],
    ['counts code points towards maxLength', '🚗'.repeat(10), '🚗'.repeat(10)],
  ])('%s', (_description, input, expected) => {
    expect(textSchema.parse(input)).toBe(expected)
  })

  it.each([
    ['spaces', '   '],
    ['zero-width spaces', '\u200B\u200B'],
    ['joiners', '\u200D \u200D'],
    ['fillers', '\u3164\u3164'],
    ['one code point of two code units', '🚗'],
    ['null', null],
  ])('gives requiredMessage for %s', (_description, input) => {
    expect(listMessages(textSchema, input)).toEqual(['Enter a name.'])
  })

  it('rejects a NUL character, which PostgreSQL cannot store', () => {
    expect(listMessages(textSchema, 'An\0n')).toEqual([expect.stringContaining('hidden character')])
  })

  it('leaves its own output unchanged, since the server parses what the form parsed', () => {
    const schema = createTextSchema({ maxLength: 10_000 })
    const property = fc.property(fc.array(fc.oneof(paddingArbitrary, fc.string({ unit: 'grapheme' }))), (parts) => {
      const output = schema.parse(parts.join(''))

      expect(schema.parse(output)).toBe(output)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('makeOptional', () => {
  it.each([undefined, null, '', '  ', '\u200B'])('parses %j as null', (input) => {
    expect(makeOptional(textSchema).parse(input)).toBeNull()
  })

  it('validates a value that is present', () => {
    expect(listMessages(makeOptional(textSchema), 'A')).toEqual(['Enter a name.'])
  })
})

describe('createNotesSchema', () => {
  it.each([undefined, null, ' \n '])('parses %j as an empty string', (input) => {
    expect(createNotesSchema(20).parse(input)).toBe('')
  })

  it('keeps line breaks, as line feeds', () => {
    expect(createNotesSchema(20).parse('One\r\n\r\nTwo\rThree')).toBe('One\n\nTwo\nThree')
  })
})
