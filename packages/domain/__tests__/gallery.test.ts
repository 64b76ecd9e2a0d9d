import { galleryFiltersSchema } from '..'
import { listFieldErrors } from './schemaErrors'

describe('galleryFiltersSchema', () => {
  it.each([
    [{}, {}],
    [{ year: '1989' }, { year: 1989 }],
    [{ forSale: 'true' }, { forSale: true }],
    [{ forSale: 'false' }, { forSale: false }],
    [{ transmission: 'manual' }, { transmission: 'manual' }],
    [{ maxPriceGbp: '25000' }, { maxPriceGbp: 25_000 }],
  ])('parses the query %j as %j', (query, expectedFilters) => {
    expect(galleryFiltersSchema.parse(query)).toStrictEqual(expectedFilters)
  })

  it.each([
    ['modelId', 's4'],
    ['year', '89'],
    ['year', ['1988', '1989']],
    ['forSale', 'maybe'],
    ['transmission', 'tiptronic'],
    ['maxPriceGbp', '99'],
  ])('rejects %s of %j', (fieldName, value) => {
    expect(listFieldErrors(galleryFiltersSchema, { [fieldName]: value })).toEqual([[fieldName, expect.any(String)]])
  })
})
