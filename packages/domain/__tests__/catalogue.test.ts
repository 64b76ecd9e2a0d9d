import { findPerformanceRecord, includesYear, listYears, searchModels } from '..'

describe('includesYear', () => {
  it.each([
    [1986, false],
    [1987, true],
    [1991, true],
    [1992, false],
  ])('for %d in 1987 to 1991 returns %s', (year, expected) => {
    expect(includesYear({ yearFrom: 1987, yearTo: 1991 }, year)).toBe(expected)
  })
})

describe('listYears', () => {
  it.each([
    [1988, 1988, [1988]],
    [1989, 1991, [1989, 1990, 1991]],
  ])('lists %d to %d inclusive', (yearFrom, yearTo, expectedYears) => {
    expect(listYears({ yearFrom, yearTo })).toEqual(expectedYears)
  })
})

describe('findPerformanceRecord', () => {
  const car = { modelId: 's4', year: 1989, transmission: 'manual' }
  const manualRecord = { modelId: 's4', yearFrom: 1987, yearTo: 1989, transmission: 'manual' }
  const wildcardRecord = { ...manualRecord, transmission: null }

  it.each([1987, 1989])('matches the boundary year %d', (year) => {
    expect(findPerformanceRecord([manualRecord], { ...car, year })).toBe(manualRecord)
  })

  it.each([{ year: 1986 }, { year: 1990 }, { modelId: 'gt' }, { transmission: 'auto' }, { transmission: null }])(
    'returns null for a car with %j',
    (overrides) => {
      expect(findPerformanceRecord([manualRecord], { ...car, ...overrides })).toBeNull()
    },
  )

  it.each(['manual', 'auto', null])('matches a record with no transmission to transmission %s', (transmission) => {
    expect(findPerformanceRecord([wildcardRecord], { ...car, transmission })).toBe(wildcardRecord)
  })

  it('prefers the exact transmission to a narrower year range', () => {
    expect(findPerformanceRecord([{ ...wildcardRecord, yearFrom: 1989 }, manualRecord], car)).toBe(manualRecord)
  })

  it('prefers the narrowest year range among equal transmissions', () => {
    expect(findPerformanceRecord([{ ...manualRecord, yearTo: 1991 }, manualRecord], car)).toBe(manualRecord)
  })
})

describe('searchModels', () => {
  const names = ['928', '928 S 4.7 (US)', '928 S4', '928 S4 Club Sport', '928 GT', '928 GTS']
  const models = names.map((name) => ({ name }))

  it.each([
    ['928s4', ['928 S4', '928 S4 Club Sport']],
    ['gts', ['928 GTS']],
    ['GT', ['928 GT', '928 GTS']],
    ['Porsche 928-GTS. ', ['928 GTS']],
    ['clubsport', ['928 S4 Club Sport']],
    ['s 4.7 us', ['928 S 4.7 (US)']],
    ['911', []],
  ])('for %j finds %j', (searchText, expectedNames) => {
    expect(searchModels(models, searchText).map(({ name }) => name)).toEqual(expectedNames)
  })

  it.each(['', '  ', 'Porsche', '928'])('finds every model for %j', (searchText) => {
    expect(searchModels(models, searchText)).toEqual(models)
  })

  it('matches a partly typed engine size when nothing else matches', () => {
    expect(searchModels([{ name: '928 S 5.0' }], 's 5')).toHaveLength(1)
  })
})
