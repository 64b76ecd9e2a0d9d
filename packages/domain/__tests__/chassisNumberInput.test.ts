import fc from 'fast-check'
import { decodeChassisNumber } from '..'
import { createCodeArbitrary, paddingArbitrary, PROPERTY_OPTIONS } from './arbitraries'

const chassisNoArbitrary = fc.constantFrom('9289109999', '92A0829999', 'WP0ZZZ92ZJS849999', 'WP0JB0920GS869999')

describe('decodeChassisNumber with typed input', () => {
  it.each([
    ['lower case', 'wp0zzz92zjs849999'],
    ['spaces', ' WP0 ZZZ 92 Z JS 84 9999\n'],
    ['hyphens and dashes', 'WP0-ZZZ–92Z\u2011JS849999'],
    ['the letter O for zero', 'wpoZZZ92ZJS849999'],
    ['invisible characters', '\u202AWP0ZZZ\u200B92ZJS\u00AD849999\u202C'],
    ['full-width characters', 'ＷＰ０ZZZ92ZJS849999'],
  ])('decodes a number with %s', (_description, text) => {
    expect(decodeChassisNumber(text)).toMatchObject({ status: 'decoded', chassisNo: 'WP0ZZZ92ZJS849999' })
  })

  it.each([
    ['9249109999', 'Porsche 924'],
    ['9246109999', 'Porsche 924'],
    ['92A0419999', 'Porsche 924'],
    ['WP0ZZZ92ZGN409999', 'Porsche 924'],
    ['WP0AA0920HN459999', 'Porsche 924'],
    ['WP0ZZZ94ZJN409999', 'Porsche 944'],
    ['WP0AB0940JN479999', 'Porsche 944'],
    ['WP0ZZZ95ZJN109999', '951'],
    ['93A0149999', '931'],
    ['9119109999', '911'],
    ['WVWZZZ1JZXW009999', 'starts with WP0'],
  ])('reports %s as not a 928, mentioning "%s"', (text, expectedText) => {
    expect(decodeChassisNumber(text)).toEqual({ status: 'not928', message: expect.stringContaining(expectedText) })
  })

  it.each([
    ['', 'Enter a chassis number'],
    [' - ', 'Enter a chassis number'],
    ['WP0ZZZ92ZJS84????', 'only letters and digits'],
    ['928910999', 'This one has 9.'],
    ['92891099999', 'This one has 11.'],
    ['WP0ZZ92ZJS849999', 'This one has 16.'],
    ['WP0ZZZZ92ZJS849999', 'This one has 18.'],
    ['WP0ZZZ92ZJS84I999', 'letter I or Q'],
    ['WP0ZZZ92ZJ', 'starts with WP0 has 17'],
    ['9287109999', '4th character is the model year'],
    ['9289309999', '5th and 6th'],
    ['92A1829999', '4th character is the factory'],
    ['92A0B29999', '5th character'],
    ['92A0839999', '6th character'],
    ['WP022292ZJS849999', '4th to 9th'],
    ['WP0ZZZ922JS849999', '4th to 9th'],
    ['WP0ZZZ92ZAS849999', '10th character'],
    ['WP0ZZZ92ZTS849999', '10th character'],
    ['WP0ZZZ92ZJ5849999', '11th character'],
    ['WP0ZZZ92ZJSB49999', '12th character'],
    ['WP0ZZZ92ZJS8A9999', '13th character'],
    ['WP0ZZZ92ZJS84XXXX', 'serial number'],
    ['928910XXXX', 'serial number'],
  ])('reports %j as invalid, mentioning "%s"', (text, expectedText) => {
    expect(decodeChassisNumber(text)).toEqual({ status: 'invalid', message: expect.stringContaining(expectedText) })
  })

  it('ignores padding at any index', () => {
    const property = fc.property(chassisNoArbitrary, fc.nat(17), paddingArbitrary, (chassisNo, index, padding) => {
      const text = chassisNo.slice(0, index) + padding + chassisNo.slice(index)

      expect(decodeChassisNumber(text)).toEqual(decodeChassisNumber(chassisNo))
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })

  it('gives a model or a message when any one character is mistyped', () => {
    const characterArbitrary = createCodeArbitrary(1, '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ?é')
    const property = fc.property(chassisNoArbitrary, fc.nat(16), characterArbitrary, (chassisNo, index, character) => {
      const decoding = decodeChassisNumber(chassisNo.slice(0, index) + character + chassisNo.slice(index + 1))

      expect(decoding.possibleModelSlugs ?? decoding.message).not.toHaveLength(0)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})
