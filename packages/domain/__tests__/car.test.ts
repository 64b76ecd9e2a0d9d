import { randomUUID } from 'node:crypto'
import { carInputSchema } from '..'
import { listFieldErrors } from './schemaErrors'

const CAR = { modelId: randomUUID(), year: 1989, isPublic: true, photoStorageKeys: [] }
const STORAGE_KEY = randomUUID()

const createStorageKeys = (length) => Array.from({ length }, () => randomUUID())

describe('carInputSchema', () => {
  it.each([undefined, null, ''])('parses optional fields of %j as empty', (value) => {
    const fields = { transmission: value, chassisNo: value, colourId: value, colourText: value, mileage: value }

    expect(carInputSchema.parse({ ...CAR, ...fields, notes: value })).toEqual({
      ...CAR,
      transmission: null,
      chassisNo: null,
      colourId: null,
      colourText: null,
      mileage: null,
      notes: '',
    })
  })

  it('upper-cases the chassis number', () => {
    expect(carInputSchema.parse({ ...CAR, chassisNo: ' 92a0829999 ' }).chassisNo).toBe('92A0829999')
  })

  it('drops the hidden flag, which only an editor sets', () => {
    expect(carInputSchema.parse({ ...CAR, hidden: false })).not.toHaveProperty('hidden')
  })

  it.each([
    ['chassisNo', 'A'.repeat(30)],
    ['colourText', 'a'.repeat(60)],
    ['notes', 'a'.repeat(2000)],
    ['photoStorageKeys', createStorageKeys(8)],
  ])('accepts %s at its maximum length', (fieldName, value) => {
    expect(carInputSchema.parse({ ...CAR, [fieldName]: value })[fieldName]).toEqual(value)
  })

  it.each([
    ['modelId', 'Choose a model from the list.', ''],
    ['year', 'Enter the year as four digits, like 1989.', undefined],
    ['transmission', 'Choose Manual, Automatic or Not sure.', 'tiptronic'],
    ['chassisNo', 'Use 30 characters or fewer.', 'A'.repeat(31)],
    ['colourId', 'Choose a colour from the list.', 'red'],
    ['colourText', 'Use 60 characters or fewer.', 'a'.repeat(61)],
    ['mileage', 'Enter a mileage from 0 to 999,999.', '1,000,000'],
    ['notes', 'Use 2,000 characters or fewer.', 'a'.repeat(2001)],
    ['isPublic', 'Choose whether the car appears in the Gallery.', 'false'],
    ['photoStorageKeys', 'Add up to 8 photos.', createStorageKeys(9)],
    ['photoStorageKeys', 'Add each photo only once.', [STORAGE_KEY, STORAGE_KEY.toUpperCase()]],
    ['photoStorageKeys', 'One of these photos is no longer available. Remove it and add it again.', ['photo.jpg']],
  ])('rejects %s with "%s"', (fieldName, expectedMessage, value) => {
    expect(listFieldErrors(carInputSchema, { ...CAR, [fieldName]: value })).toEqual([[fieldName, expectedMessage]])
  })

  it('rejects colourId together with colourText', () => {
    const input = { ...CAR, colourId: randomUUID(), colourText: 'Green' }

    expect(listFieldErrors(carInputSchema, input)).toEqual([['colourText', expect.stringContaining('not both')]])
  })
})
