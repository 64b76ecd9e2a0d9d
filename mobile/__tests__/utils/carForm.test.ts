import { randomUUID } from 'node:crypto'
import { buildCarFormValues, createCarResolver } from '../../utils/carForm'
import { CAR, GUARDS_RED, MODEL } from '../support/fixtures'

const resolveForm = ({ car = CAR, model = MODEL, changes = {} }) =>
  createCarResolver([model])({ ...buildCarFormValues(car, [model]), ...changes }, undefined, { fields: {} })

it.each([
  ['a catalogue colour', CAR],
  ['a typed colour', { ...CAR, colourId: null, colourText: 'Sample teal' }],
  ['a mileage of zero', { ...CAR, mileage: 0 }],
  ['no optional values', { ...CAR, transmission: null, chassisNo: null, colourId: null, mileage: null }],
])('returns an unchanged car with %s as it was', async (_description, car) => {
  expect((await resolveForm({ car })).values).toMatchObject(car)
})

it('turns a typed catalogue colour into its id', async () => {
  const { values } = await resolveForm({ changes: { colourText: ' guards red ' } })

  expect(values).toMatchObject({ colourId: GUARDS_RED.id, colourText: null })
})

it('keeps a name that several paint codes share as text', async () => {
  const model = { ...MODEL, colours: [GUARDS_RED, { ...GUARDS_RED, id: randomUUID(), paintCode: '027' }] }

  const { values } = await resolveForm({ model, changes: { colourText: 'Guards Red' } })

  expect(values).toMatchObject({ colourId: null, colourText: 'Guards Red' })
})

it('keeps a colour without a paint code whose name another colour shares', async () => {
  const colour = { ...GUARDS_RED, id: randomUUID(), paintCode: null }
  const model = { ...MODEL, colours: [GUARDS_RED, colour] }

  const { values } = await resolveForm({ model, car: { ...CAR, colourId: colour.id } })

  expect(values.colourId).toBe(colour.id)
})

it('requires only the model and year of a new car', async () => {
  const { errors } = await resolveForm({ changes: buildCarFormValues(undefined, [MODEL]) })

  expect(Object.keys(errors).sort()).toEqual(['modelId', 'year'])
})
