import fc from 'fast-check'
import { profiles } from '../../src/models/Profile'
import { runSql, updateRow } from '../support/database'
import { createPopulatedAccount } from '../support/populatedAccount'
import { BODY_ROUTES, buildValidBody, buildValidParams, requestRoute, ROUTES } from '../support/routes'

const FAST_CHECK_OPTIONS = { seed: 928, numRuns: 10, endOnFailure: true }

const BOUNDARY_VALUES = [
  null,
  true,
  '',
  'a\0b',
  'a\uD800b',
  'x'.repeat(5000),
  -1,
  0.5,
  2 ** 31,
  1e300,
  [null],
  { toString: 1 },
]
const INVALID_URL_TEXTS = [
  '%00',
  '%',
  '%E0%A4%A',
  '%ED%A0%80',
  '..%2F..',
  "'",
  '1e300',
  '9'.repeat(30),
  'x'.repeat(3000),
]
const QUERY_NAMES = ['modelId', 'year', 'forSale', 'transmission', 'maxPriceGbp', 'cursor']
const CONTENT_TYPES = [
  'application/json',
  'application/json; charset=latin1',
  'application/x-www-form-urlencoded',
  'multipart/form-data; boundary=b',
]

const urlTextArbitrary = fc.oneof(fc.constantFrom(...INVALID_URL_TEXTS), fc.uuid(), fc.webSegment())
const valueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }), fc.uuid())

let account

beforeEach(async () => {
  account = await createPopulatedAccount()
  await updateRow(profiles, account.member.id, { role: 'editor' })
})

const startRequest = (route, params = {}) =>
  requestRoute(route, { ...buildValidParams(account), ...params }, account.member)

/** Returns the first of `examples`, or of the values of `arbitrary`, for which `sendRequest` gets a 5xx. */
const findServerErrorInput = async (arbitrary, examples, sendRequest) => {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    await runSql('delete from rate_limits')
    return (await sendRequest(input)).status < 500
  })
  const { counterexample } = await fc.check(property, {
    ...FAST_CHECK_OPTIONS,
    examples: examples.map((example) => [example]),
    numRuns: FAST_CHECK_OPTIONS.numRuns + examples.length,
  })
  return counterexample
}

describe('invalid input never causes a 5xx', () => {
  const routeParams = ROUTES.flatMap((route) => [...route.matchAll(/:(\w+)/g)].map(([, name]) => [name, route]))

  it.each(routeParams)('in the parameter %s of %s', async (name, route) => {
    const sendRequest = (text) => startRequest(route, { [name]: text }).send(buildValidBody(route, account))

    expect(await findServerErrorInput(urlTextArbitrary, ['%00'], sendRequest)).toBeNull()
  })

  it.each(QUERY_NAMES)('in the gallery filter %s', async (name) => {
    const sendRequest = (text) => startRequest('GET /api/cars').query(`${name}=${text}`)

    expect(await findServerErrorInput(urlTextArbitrary, [...INVALID_URL_TEXTS, `1&${name}=2`], sendRequest)).toBeNull()
  })

  it.each(BODY_ROUTES)('in one field of %s', async (route) => {
    const validBody = buildValidBody(route, account)
    const fields = Object.keys(validBody)
    const arbitrary = fc.tuple(fc.constantFrom(...fields), valueArbitrary)
    const examples = fields.flatMap((field) => BOUNDARY_VALUES.map((value) => [field, value]))
    const sendRequest = ([field, value]) => startRequest(route).send({ ...validBody, [field]: value })

    expect(await findServerErrorInput(arbitrary, examples, sendRequest)).toBeNull()
  })

  it.each([...BODY_ROUTES, 'POST /api/photos'])('as the whole body of %s', async (route) => {
    const bodyArbitrary = fc.oneof(fc.json({ maxDepth: 2 }), fc.string())
    const arbitrary = fc.tuple(fc.constantFrom(...CONTENT_TYPES), bodyArbitrary)
    const examples = [
      ['application/json', '{"a":'],
      ['application/json', '[]'],
      ['application/x-www-form-urlencoded', 'email=%00&email=%&code[toString]=1'],
      ['multipart/form-data; boundary=b', '--b\r\n'],
    ]
    const sendRequest = ([contentType, body]) => startRequest(route).type(contentType).send(body)

    expect(await findServerErrorInput(arbitrary, examples, sendRequest)).toBeNull()
  })
})
