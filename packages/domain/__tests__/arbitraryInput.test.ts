import fc from 'fast-check'
import { z } from 'zod'
import * as domain from '..'
import { createCodeArbitrary, PROPERTY_OPTIONS } from './arbitraries'

const SCHEMAS = Object.entries(domain).filter(([, value]) => value instanceof z.ZodType)

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  createCodeArbitrary(12, '0123456789+£,.-() x;'),
  fc.constantFrom(undefined, NaN, Infinity, '\0', '\uD800', '9'.repeat(400), { length: 9 }, { toString: null }),
)

// Object inputs have the schema's own keys and discriminator, so that the values reach the field schemas.
const createInputArbitrary = (schema) => {
  if (schema instanceof z.ZodUnion) {
    return fc.oneof(...schema.options.map(createInputArbitrary))
  }
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries(schema.shape).map(([name, field]) => [name, createInputArbitrary(field)])
    return fc.oneof(valueArbitrary, fc.record(Object.fromEntries(fields)))
  }
  return schema instanceof z.ZodLiteral ? fc.constant(schema.value) : valueArbitrary
}

describe('every exported schema', () => {
  it.each(SCHEMAS)('%s returns a result for any input', (_name, schema) => {
    const property = fc.property(createInputArbitrary(schema), (input) => {
      expect(() => schema.safeParse(input)).not.toThrow()
    })

    fc.assert(property, PROPERTY_OPTIONS)
  })
})
