import { decodeChassisNumber, findChassisYearMismatch } from '..'
import { hasValidCheckDigit } from '../src/chassis/checkDigit'

describe('decodeChassisNumber', () => {
  it.each([
    ['9288109999', 1978, ['928']],
    ['9289209999', 1979, ['928']],
    ['92A0809999', 1980, ['928']],
    ['92A0819999', 1980, ['928']],
    ['92A0829999', 1980, ['928-s']],
    ['WP0ZZZ92ZBS809999', 1981, ['928']],
    ['WP0ZZZ92ZCS849999', 1982, ['928-s']],
    ['WP0ZZZ92ZDS849999', 1983, ['928-s']],
    ['WP0ZZZ92ZES849999', 1984, ['928-s2']],
    ['WP0ZZZ92ZFS849999', 1985, ['928-s2']],
    ['WP0ZZZ92ZGS849999', 1986, ['928-s2']],
    ['WP0ZZZ92ZHS849999', 1987, ['928-s4']],
    ['WP0ZZZ92ZJS849999', 1988, ['928-s4', '928-s4-club-sport', '928-s4-se']],
    ['WP0ZZZ92ZKS849999', 1989, ['928-s4', '928-s4-club-sport', '928-gt']],
    ['WP0ZZZ92ZLS849999', 1990, ['928-s4', '928-gt']],
    ['WP0ZZZ92ZMS849999', 1991, ['928-s4', '928-gt']],
    ['WP0ZZZ92ZNS809999', 1992, ['928-gts']],
    ['WP0ZZZ92ZPS809999', 1993, ['928-gts']],
    ['WP0ZZZ92ZRS809999', 1994, ['928-gts']],
    ['WP0ZZZ92ZSS809999', 1995, ['928-gts']],
    ['WP0JA0920CS829999', 1982, ['928']],
    ['WP0JB0920DS869999', 1983, ['928-s-us-4-7']],
    ['WP0JB092XFS869999', 1985, ['928-s-us-5-0']],
    ['WP0JB0920JS869999', 1988, ['928-s4', '928-s4-club-sport']],
    ['WP0AA2920SS829999', 1995, ['928-gts']],
  ])('decodes %s as model year %d and models %j', (chassisNo, modelYear, possibleModelSlugs) => {
    expect(decodeChassisNumber(chassisNo)).toMatchObject({ status: 'decoded', modelYear, possibleModelSlugs })
  })

  it.each([
    ['9289109999', 'Rest of the world, including the UK'],
    ['9289209999', 'USA or Japan'],
    ['92A0809999', 'Rest of the world, including the UK'],
    ['92A0819999', 'USA'],
    ['WP0ZZZ92ZJS849999', 'Rest of the world, including the UK'],
    ['WP0JB0920JS869999', 'North America'],
  ])('gives the market of %s as "%s"', (chassisNo, expectedMarket) => {
    expect(decodeChassisNumber(chassisNo).market).toBe(expectedMarket)
  })

  it.each(['9289100042', '92A0820042', 'WP0ZZZ92ZJS840042'])('keeps the leading zeros of the serial in %s', (text) => {
    expect(decodeChassisNumber(text).serialNumber).toBe('0042')
  })

  it.each([
    ['WP0ZZZ92ZGS849999', '5.0-litre S'],
    ['WP0JB0920GS860937', 'comes before serial number 1001'],
    ['WP0JB0920GS860938', 'weren’t built'],
    ['WP0JB0920GS861000', 'weren’t built'],
    ['WP0JB0920GS861001', 'have the S4’s brakes'],
    ['WP0AA2920PS829999', 'early 1992'],
  ])('gives %s a note containing "%s"', (chassisNo, expectedText) => {
    expect(decodeChassisNumber(chassisNo).notes).toContainEqual(expect.stringContaining(expectedText))
  })

  it('does not apply the 1986 brake change to a rest-of-world serial number', () => {
    expect(decodeChassisNumber('WP0ZZZ92ZGS841001').notes.join()).not.toContain('brakes')
  })

  it('does not test the check digit of a rest-of-world number', () => {
    expect(decodeChassisNumber('WP0ZZZ92ZHS849999').notes).toEqual([])
  })

  it('notes a mismatch for ten of the eleven North American check digits', () => {
    const notes = [...'0123456789X'].flatMap((digit) => decodeChassisNumber(`WP0JB092${digit}HS869999`).notes)

    expect(notes).toEqual(Array(10).fill(expect.stringContaining('check digit')))
  })

  it.each([
    ['WP0ZZZ92ZLS849999', 'M639', true],
    ['WP0ZZZ92ZHS849999', 'M639', false],
    ['WP0ZZZ92ZJS849999', 'an SE', true],
    ['WP0JB0920JS869999', 'an SE', false],
    ['WP0ZZZ92ZJS849999', 'steering wheel', true],
    ['WP0JB0920JS869999', 'steering wheel', false],
    ['9289109999', 'gearbox', true],
    ['92A0829999', 'build date', true],
  ])('for %s, lists a limitation containing "%s": %s', (chassisNo, text, expected) => {
    expect(decodeChassisNumber(chassisNo).limitations.join().includes(text)).toBe(expected)
  })
})

describe('hasValidCheckDigit', () => {
  it.each([
    ['1M8GDM9AXKP042788', true],
    ['11111111111111111', true],
    ['1M8GDM9AXKP042789', false],
  ])('for %s returns %s', (vin, expected) => {
    expect(hasValidCheckDigit(vin)).toBe(expected)
  })
})

describe('findChassisYearMismatch', () => {
  it.each([
    ['WP0ZZZ92ZJS849999', 1989, 1988],
    ['92a 082 9999', 1981, 1980],
    ['WP0ZZZ92ZJS849999', 1988, null],
    ['WP0ZZZ94ZJN409999', 1989, null],
    ['WP0ZZZ92ZJS', 1989, null],
    ['', 1989, null],
  ])('for %j and year %d returns %s', (chassisNo, year, expected) => {
    expect(findChassisYearMismatch(chassisNo, year)).toBe(expected)
  })
})
