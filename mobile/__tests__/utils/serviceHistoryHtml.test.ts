import { describeCar } from '../../utils/carFormat'
import { buildServiceHistoryHtml } from '../../utils/serviceHistoryHtml'
import { CAR, MODEL } from '../support/fixtures'

const SCRIPT = '<script>alert(1)</script>'

const RECORD = {
  serviceDate: '2024-05-01',
  workTypes: ['timingBelt', 'waterPump'],
  mileage: 80000,
  garageName: 'Sample Garage',
  costPence: 125050,
  notes: 'Sample notes',
}

const buildHtml = ({ car = {}, records = [RECORD], includesCosts = false } = {}) =>
  buildServiceHistoryHtml(describeCar({ ...CAR, ...car }, [MODEL]), records, { includesCosts })

it('shows the car and each record’s date, mileage, work, garage and notes', () => {
  expect(buildHtml()).toMatch(/1989 928 S4.*1 May 2024.*80,000.*Timing belt, Water pump.*Sample Garage.*Sample notes/s)
})

it.each([
  ['notes', { records: [{ ...RECORD, notes: SCRIPT }] }],
  ['a garage name', { records: [{ ...RECORD, garageName: SCRIPT }] }],
  ['a typed colour', { car: { colourId: null, colourText: SCRIPT } }],
])('shows markup in %s as text', (_fieldName, options) => {
  const html = buildHtml(options)

  expect(html).toContain('&lt;script&gt;alert(1)&lt;/script&gt;')
  expect(html).not.toContain('<script')
})

it('has no cost column or total unless costs are included', () => {
  expect(buildHtml()).not.toMatch(/£|Cost|Total/)
})

it('totals the included costs, skipping a record without one', () => {
  const records = [RECORD, { ...RECORD, costPence: null }, { ...RECORD, costPence: 50 }]

  expect(buildHtml({ records, includesCosts: true })).toMatch(/£1,250\.50.*£0\.50.*Total.*£1,251\.00/s)
})

it('never contains the chassis number', () => {
  expect(buildHtml({ includesCosts: true })).not.toContain(CAR.chassisNo)
})
