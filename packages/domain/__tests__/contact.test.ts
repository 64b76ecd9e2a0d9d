import fc from 'fast-check'
import { buildContactUrl, emailSchema, formatContact, mobileNumberSchema, phoneNumberSchema } from '..'
import { createCodeArbitrary, paddingArbitrary, PROPERTY_OPTIONS } from './arbitraries'
import { listMessages } from './schemaErrors'

const PHONE_MESSAGE = 'Enter a phone number, like 07700 900123.'

describe('emailSchema', () => {
  it.each([
    [' Ann@Example.COM ', 'ann@example.com'],
    ['\u202Aann@example.com\u202C', 'ann@example.com'],
    ['ann.lee+928@example.co.uk', 'ann.lee+928@example.co.uk'],
    ['o’neil@example.com', "o'neil@example.com"],
  ])('parses %j as %s', (input, expected) => {
    expect(emailSchema.parse(input)).toBe(expected)
  })

  it.each([
    '',
    'ann',
    'ann@example',
    'ann@example,com',
    'ann lee@example.com',
    'ann@example.com, bob@example.com',
    'ann@example.com?subject=Hi',
    null,
  ])('shows the expected form for %j', (input) => {
    expect(listMessages(emailSchema, input)).toEqual(['Enter an e-mail address, like name@example.com.'])
  })

  it.each([
    [254, true],
    [255, false],
  ])('accepts an address of %d characters: %s', (length, expected) => {
    expect(emailSchema.safeParse('@example.com'.padStart(length, 'a')).success).toBe(expected)
  })
})

describe('phoneNumberSchema', () => {
  it.each([
    '07700 900123',
    '+44 7700 900123',
    '(07700) 900-123',
    '+44 (0)7700 900123',
    '(+44) 7700 900123',
    '0044 7700 900123',
    '447700900123',
    '07700.900.123',
  ])('parses %j as E.164', (input) => {
    expect(phoneNumberSchema.parse(input)).toBe('+447700900123')
  })

  it.each([
    ['embedding marks', '\u202A+44 7700 900123\u202C'],
    ['override marks and a no-break space', '\u202D07700\u00A0900123\u202C'],
    ['a narrow no-break space', '07700\u202F900123'],
    ['a non-breaking hyphen', '07700\u2011900123'],
    ['a direction mark after the plus sign', '+\u200E44 7700 900123'],
  ])('parses a number pasted from contacts with %s', (_description, input) => {
    expect(phoneNumberSchema.parse(input)).toBe('+447700900123')
  })

  it.each([
    ['020 7946 0123', '+442079460123'],
    ['016977 3123', '+44169773123'],
    ['0800 123456', '+44800123456'],
    ['+33 6 39 98 12 34', '+33639981234'],
  ])('parses %s as %s', (input, expected) => {
    expect(phoneNumberSchema.parse(input)).toBe(expected)
  })

  it.each([
    ['empty text', ''],
    ['a missing digit', '07700 90012'],
    ['a missing digit in a city number', '0161 496 012'],
    ['an extra digit', '07700 9001234'],
    ['no area code', '7946 0123'],
    ['the letter O for the last zero', '01632 96012O'],
    ['an extension', '020 7946 0123 x12'],
    ['two numbers', '07700 900123 / 01632 960123'],
    ['all zeros', '00000000000'],
  ])('shows the expected form for %s', (_description, input) => {
    expect(listMessages(phoneNumberSchema, input)).toEqual([PHONE_MESSAGE])
  })

  it('parses any displayed mobile number, with padding at any index', () => {
    const property = fc.property(createCodeArbitrary(8), fc.nat(12), paddingArbitrary, (digits, index, padding) => {
      const contactValue = `+4477${digits}`
      const text = formatContact({ contactMethod: 'phone', contactValue })

      expect(phoneNumberSchema.parse(text.slice(0, index) + padding + text.slice(index))).toBe(contactValue)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('mobileNumberSchema', () => {
  it.each(['+447700900123', '+447624123456', '+33639981234'])('accepts %s', (number) => {
    expect(mobileNumberSchema.parse(number)).toBe(number)
  })

  it.each(['020 7946 0123', '070 1234 5678', '076 0012 3456'])('asks for a mobile number instead of %s', (input) => {
    expect(listMessages(mobileNumberSchema, input)).toEqual(['Text messages need a mobile number, like 07700 900123.'])
  })

  it('gives only the format message for an incomplete mobile number', () => {
    expect(listMessages(mobileNumberSchema, '07700 90012')).toEqual([PHONE_MESSAGE])
  })
})

describe('buildContactUrl', () => {
  it.each([
    ['email', 'ann@example.com', 'mailto:ann@example.com'],
    ['phone', '+447700900123', 'tel:+447700900123'],
    ['message', '+447700900123', 'sms:+447700900123'],
  ])('builds the URL for contactMethod %s', (contactMethod, contactValue, expectedUrl) => {
    expect(buildContactUrl({ contactMethod, contactValue })).toBe(expectedUrl)
  })
})

describe('formatContact', () => {
  it.each([
    ['email', 'ann+447700900123@example.com', 'ann+447700900123@example.com'],
    ['phone', '+442079460123', '020 7946 0123'],
    ['message', '+447700900123', '07700 900123'],
    ['phone', '+33639981234', '+33 6 39 98 12 34'],
    ['phone', 'Ask the club', 'Ask the club'],
  ])('formats the %s contact %s as %s', (contactMethod, contactValue, expectedText) => {
    expect(formatContact({ contactMethod, contactValue })).toBe(expectedText)
  })
})
