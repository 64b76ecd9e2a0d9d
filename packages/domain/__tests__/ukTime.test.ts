import { convertToUkTime, formatUkDate, getUkDate } from '..'

describe('convertToUkTime', () => {
  it.each([
    ['just before the clocks go forward', '2027-03-28T00:59:59Z', '2027-03-28 00:59 +00:00'],
    ['as the clocks go forward', '2027-03-28T01:00:00Z', '2027-03-28 02:00 +01:00'],
    ['just before the clocks go back', '2027-10-31T00:59:59Z', '2027-10-31 01:59 +01:00'],
    ['as the clocks go back', '2027-10-31T01:00:00Z', '2027-10-31 01:00 +00:00'],
    ['at midnight in winter', '2027-01-01T00:00:00Z', '2027-01-01 00:00 +00:00'],
    ['at midnight in summer', '2027-06-30T23:00:00Z', '2027-07-01 00:00 +01:00'],
    ['at noon in summer', '2027-07-01T11:00:00Z', '2027-07-01 12:00 +01:00'],
    ['written with another offset', '2027-07-01T20:00:00-07:00', '2027-07-02 04:00 +01:00'],
  ])('converts an instant %s', (_description, instant, expected) => {
    expect(convertToUkTime(instant).format('YYYY-MM-DD HH:mm Z')).toBe(expected)
  })
})

describe('getUkDate', () => {
  afterEach(() => {
    jest.useRealTimers()
  })

  it.each([
    ['2027-01-07T23:59:59Z', '2027-01-07'],
    ['2027-06-30T22:59:59Z', '2027-06-30'],
    ['2027-06-30T23:00:00Z', '2027-07-01'],
  ])('at %s returns %s', (instant, expectedDate) => {
    jest.useFakeTimers({ now: new Date(instant) })

    expect(getUkDate()).toBe(expectedDate)
  })
})

describe('formatUkDate', () => {
  it.each([
    ['2027-01-07', '7 January 2027'],
    ['2027-07-01', '1 July 2027'],
    [new Date('2027-06-30T23:30:00Z'), '1 July 2027'],
  ])('formats %j as %s', (instant, expected) => {
    expect(formatUkDate(instant)).toBe(expected)
  })
})
