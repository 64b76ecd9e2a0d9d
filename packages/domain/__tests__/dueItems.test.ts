import { calculateDueItems } from '..'

const TODAY = '2027-01-07'
const CAR = { transmission: 'auto', mileage: null }

const createRecord = (overrides) => ({
  serviceDate: '2026-06-01',
  workTypes: ['timingBelt'],
  mileage: 80_000,
  ...overrides,
})

const calculateBeltItem = (records, mileage = null) =>
  calculateDueItems({ ...CAR, mileage }, records, TODAY).find(({ workType }) => workType === 'timingBelt')

describe('calculateDueItems', () => {
  it('reports noRecord for every item of an empty history', () => {
    expect(calculateDueItems(CAR, [], TODAY).map(({ status }) => status)).toEqual(Array(5).fill('noRecord'))
  })

  it('ignores records of other work', () => {
    const item = calculateBeltItem([createRecord({ workTypes: ['waterPump'] })])

    expect(item).toMatchObject({ status: 'noRecord', dueDate: null, dueMileage: null })
  })

  it.each([
    ['timingBelt', '2030-06-01', 140_000],
    ['oilChange', '2027-06-01', 92_000],
    ['brakeFluid', '2028-06-01', null],
    ['flexPlateCheck', '2027-06-01', null],
    ['mot', '2027-06-01', null],
  ])('makes %s due on %s or at mileage %s', (workType, dueDate, dueMileage) => {
    const items = calculateDueItems(CAR, [createRecord({ workTypes: ['tyres', workType] })], TODAY)

    expect(items).toContainEqual(expect.objectContaining({ workType, dueDate, dueMileage }))
  })

  it.each([
    ['auto', true],
    [null, true],
    ['manual', false],
  ])('for transmission %s, includes the flex plate check: %s', (transmission, expected) => {
    const items = calculateDueItems({ ...CAR, transmission }, [], TODAY)

    expect(items.some(({ workType }) => workType === 'flexPlateCheck')).toBe(expected)
  })

  it.each([
    ['in 31 days', 'ok', '2023-02-07'],
    ['in 30 days', 'dueSoon', '2023-02-06'],
    ['today', 'dueSoon', '2023-01-07'],
    ['yesterday', 'overdue', '2023-01-06'],
  ])('reports work due %s as %s', (_description, expectedStatus, serviceDate) => {
    expect(calculateBeltItem([createRecord({ serviceDate })]).status).toBe(expectedStatus)
  })

  it.each([
    [138_999, 'ok'],
    [139_000, 'dueSoon'],
    [140_000, 'dueSoon'],
    [140_001, 'overdue'],
  ])('at mileage %d, reports work due at 140000 as %s', (mileage, expectedStatus) => {
    expect(calculateBeltItem([createRecord()], mileage).status).toBe(expectedStatus)
  })

  it('takes the current mileage from any record that exceeds the mileage of the car', () => {
    const records = [createRecord(), createRecord({ workTypes: ['tyres'], mileage: 150_000 })]

    expect(calculateBeltItem(records, 81_000).status).toBe('overdue')
  })

  it('uses the date alone when the latest record has no mileage', () => {
    const records = [createRecord({ serviceDate: '2010-01-01' }), createRecord({ mileage: null })]

    expect(calculateBeltItem(records, 150_000)).toMatchObject({ status: 'ok', dueMileage: null })
  })

  it('treats a mileage of 0 as known', () => {
    expect(calculateBeltItem([createRecord({ mileage: 0 })]).dueMileage).toBe(60_000)
  })

  it('uses the latest record of an unsorted history', () => {
    const records = ['2019-03-01', '2025-03-01', '2022-03-01'].map((serviceDate) => createRecord({ serviceDate }))

    expect(calculateBeltItem(Object.freeze(records)).dueDate).toBe('2029-03-01')
  })

  it('uses the highest mileage among records of one date', () => {
    const records = [null, 80_050, 80_000].map((mileage) => createRecord({ mileage }))

    expect(calculateBeltItem(records).dueMileage).toBe(140_050)
  })

  it('makes yearly work of 29 February due on 28 February', () => {
    const items = calculateDueItems(CAR, [createRecord({ serviceDate: '2024-02-29', workTypes: ['mot'] })], TODAY)

    expect(items.find(({ workType }) => workType === 'mot').dueDate).toBe('2025-02-28')
  })
})
