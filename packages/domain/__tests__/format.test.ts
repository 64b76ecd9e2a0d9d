import { formatCarTitle, formatNumber, formatPence, formatPounds, formatYearRange } from '..'

describe('formatNumber', () => {
  it.each([
    [0, '0'],
    [999, '999'],
    [1000, '1,000'],
    [10_000_000, '10,000,000'],
  ])('formats %d as %s', (value, expected) => {
    expect(formatNumber(value)).toBe(expected)
  })
})

describe('formatPounds', () => {
  it('shows no pence', () => {
    expect(formatPounds(25_000)).toBe('£25,000')
  })
})

describe('formatPence', () => {
  it.each([
    [0, '£0.00'],
    [5, '£0.05'],
    [125_050, '£1,250.50'],
  ])('formats %d as %s', (pence, expected) => {
    expect(formatPence(pence)).toBe(expected)
  })
})

describe('formatYearRange', () => {
  it.each([
    [1987, 1991, '1987–1991'],
    [1988, 1988, '1988'],
  ])('formats %d to %d as %s', (yearFrom, yearTo, expected) => {
    expect(formatYearRange({ yearFrom, yearTo })).toBe(expected)
  })
})

describe('formatCarTitle', () => {
  it('puts the year before the model name', () => {
    expect(formatCarTitle({ year: 1989, modelName: '928 S4' })).toBe('1989 928 S4')
  })
})
