import fc from 'fast-check'
import { createModelYearSchema, formatNumber, formatPounds, mileageSchema, priceSchema, yearSchema } from '..'
import { paddingArbitrary, PROPERTY_OPTIONS } from './arbitraries'
import { listMessages } from './schemaErrors'

describe('priceSchema', () => {
  it.each([
    25000,
    '25000',
    '25,000',
    '£25,000',
    ' 25 000 ',
    '25000.00',
    '£ 25,000',
    '25000 £',
    '25, 000',
    '25,000.',
    '25\u202F000',
    '￡２５０００',
  ])('parses %j as 25000', (input) => {
    expect(priceSchema.parse(input)).toBe(25_000)
  })

  it.each([
    '25.000',
    '25k',
    '',
    '£',
    '.',
    '25,00',
    '0,500',
    '2,5000',
    '250£50',
    '25000.50',
    '25,000 ono',
    '$25,000',
    '1e5',
    '0x100',
    null,
    true,
  ])('shows the expected form for %j', (input) => {
    expect(listMessages(priceSchema, input)).toEqual(['Enter the price in whole pounds, like 25,000.'])
  })

  it.each([100, 10_000_000])('accepts the boundary %d', (price) => {
    expect(priceSchema.parse(price)).toBe(price)
  })

  it.each([99, 10_000_001, '-£500', '£-500'])('shows the range for %j', (input) => {
    expect(listMessages(priceSchema, input)).toEqual(['Enter a price from £100 to £10,000,000.'])
  })

  it('parses any formatted price, whatever padding is pasted with it', () => {
    const property = fc.property(fc.integer({ min: 100, max: 10_000_000 }), paddingArbitrary, (price, padding) => {
      expect(priceSchema.parse(padding + formatPounds(price) + padding)).toBe(price)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('mileageSchema', () => {
  it.each(['25000', '25,000', ' 25 000 ', '25000.00', '25,000 Miles', '25000mi', '25,000 miles. '])(
    'parses %j as 25000',
    (input) => {
      expect(mileageSchema.parse(input)).toBe(25_000)
    },
  )

  it.each(['25.000', '25k', '25,000 km', '£25,000', '25000.5', 'miles'])('shows the expected form for %j', (input) => {
    expect(listMessages(mileageSchema, input)).toEqual(['Enter the mileage in whole miles, like 86,500.'])
  })

  it.each([0, 999_999])('accepts the boundary %d', (mileage) => {
    expect(mileageSchema.parse(mileage)).toBe(mileage)
  })

  it.each([-1, 1_000_000, '−5'])('shows the range for %j', (input) => {
    expect(listMessages(mileageSchema, input)).toEqual(['Enter a mileage from 0 to 999,999.'])
  })

  it('parses any formatted mileage with its unit', () => {
    const property = fc.property(fc.nat(999_999), paddingArbitrary, (mileage, padding) => {
      expect(mileageSchema.parse(`${formatNumber(mileage)} miles${padding}`)).toBe(mileage)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('yearSchema', () => {
  it.each([1989, '1989', ' 1989 '])('parses %j as 1989', (input) => {
    expect(yearSchema.parse(input)).toBe(1989)
  })

  it.each(['', '89', '’89', '999', '10000', '1989/90', 1989.5])('shows the expected form for %j', (input) => {
    expect(listMessages(yearSchema, input)).toEqual(['Enter the year as four digits, like 1989.'])
  })
})

describe('createModelYearSchema', () => {
  const s4YearSchema = createModelYearSchema({ name: '928 S4', yearFrom: 1987, yearTo: 1991 })

  it.each([1987, 1991])('accepts the boundary %d', (year) => {
    expect(s4YearSchema.parse(year)).toBe(year)
  })

  it.each([1986, 1992])('shows the years of the model for %d', (year) => {
    expect(listMessages(s4YearSchema, year)).toEqual(['Enter a year from 1987 to 1991 for the 928 S4.'])
  })

  it('names the only year of a one-year model', () => {
    const schema = createModelYearSchema({ name: '928 S4 SE', yearFrom: 1988, yearTo: 1988 })

    expect(listMessages(schema, 1989)).toEqual(['The 928 S4 SE was only made for 1988.'])
  })
})
