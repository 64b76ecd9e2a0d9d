import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { formatPence, MAX_COST_PENCE, serviceRecordFormSchema, serviceRecordInputSchema } from '..'
import { PROPERTY_OPTIONS } from './arbitraries'
import { listFieldErrors } from './schemaErrors'

const RECORD = { serviceDate: '2026-03-01', workTypes: ['mot'] }
const FIVE_STORAGE_KEYS = Array.from({ length: 5 }, () => randomUUID())
const COST_FORMAT_MESSAGE = 'Enter the cost in pounds, like 1,250.50.'

// In the UK this instant is 00:30 on 1 July.
beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2026-06-30T23:30:00Z') })
})

afterAll(() => {
  jest.useRealTimers()
})

describe('serviceRecordInputSchema', () => {
  it('requires only the date and the work types', () => {
    expect(serviceRecordInputSchema.parse(RECORD)).toEqual({
      ...RECORD,
      mileage: null,
      garageName: null,
      costPence: null,
      notes: '',
      receiptStorageKeys: [],
    })
  })

  it('accepts the current UK date while UTC is still on the previous one', () => {
    expect(listFieldErrors(serviceRecordInputSchema, { ...RECORD, serviceDate: '2026-07-01' })).toEqual([])
  })

  it('returns distinct work types in their declared order', () => {
    const record = serviceRecordInputSchema.parse({ ...RECORD, workTypes: ['mot', 'timingBelt', 'mot'] })

    expect(record.workTypes).toEqual(['timingBelt', 'mot'])
  })

  it.each([
    ['serviceDate', '1977-01-01'],
    ['costPence', 0],
    ['costPence', 100_000_000],
    ['garageName', 'a'.repeat(80)],
    ['receiptStorageKeys', FIVE_STORAGE_KEYS.slice(0, 4)],
  ])('accepts %s at its boundary', (fieldName, value) => {
    expect(serviceRecordInputSchema.parse({ ...RECORD, [fieldName]: value })[fieldName]).toEqual(value)
  })

  it.each([
    ['serviceDate', 'The date can’t be in the future.', '2026-07-02'],
    ['serviceDate', 'The date can’t be before the first 928 was built, in 1977.', '1976-12-31'],
    ['workTypes', 'Choose the work that was done.', []],
    ['workTypes', 'Choose the work that was done.', ['valeting']],
    ['costPence', 'The cost can’t be negative.', -1],
    ['costPence', 'Enter a cost of up to £1,000,000.', 100_000_001],
    ['costPence', COST_FORMAT_MESSAGE, 12.5],
    ['garageName', 'Use 80 characters or fewer.', 'a'.repeat(81)],
    ['receiptStorageKeys', 'Add up to 4 photos.', FIVE_STORAGE_KEYS],
  ])('rejects %s with "%s"', (fieldName, expectedMessage, value) => {
    const errors = listFieldErrors(serviceRecordInputSchema, { ...RECORD, [fieldName]: value })

    expect(errors).toEqual([[fieldName, expectedMessage]])
  })

  it.each(['', 'today', '01/03/2026', '2026-02-29', null])('gives one message for the malformed date %j', (date) => {
    const errors = listFieldErrors(serviceRecordInputSchema, { ...RECORD, serviceDate: date })

    expect(errors).toEqual([['serviceDate', 'Choose the date of the work.']])
  })
})

describe('serviceRecordFormSchema', () => {
  const parseCost = (text) => serviceRecordFormSchema.parse({ ...RECORD, costPence: text }).costPence

  it.each([
    ['£1,250.50', 125_050],
    ['1250.5', 125_050],
    ['19.99', 1999],
    ['.50', 50],
    ['12.', 1200],
    ['0', 0],
    ['', null],
  ])('parses the cost %j as %s pence', (text, expectedPence) => {
    expect(parseCost(text)).toBe(expectedPence)
  })

  it.each([
    ['-£5', 'The cost can’t be negative.'],
    ['–5', 'The cost can’t be negative.'],
    ['12,50', COST_FORMAT_MESSAGE],
    ['12£50', COST_FORMAT_MESSAGE],
    ['1.250', COST_FORMAT_MESSAGE],
    ['free', COST_FORMAT_MESSAGE],
  ])('rejects the cost %j with "%s"', (costPence, expectedMessage) => {
    expect(listFieldErrors(serviceRecordFormSchema, { ...RECORD, costPence })).toEqual([['costPence', expectedMessage]])
  })

  it('gives output that the input schema accepts unchanged', () => {
    const output = serviceRecordFormSchema.parse({ ...RECORD, costPence: '54.85', mileage: '86,500', garageName: '' })

    expect(serviceRecordInputSchema.parse(output)).toEqual(output)
  })

  it('parses any formatted cost to the exact penny', () => {
    const property = fc.property(fc.nat(MAX_COST_PENCE), (pence) => {
      expect(parseCost(formatPence(pence))).toBe(pence)
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})
