import { createCar, createMember, generateEmail } from '../support/factories'
import { runJob } from '../support/jobs'
import { receiveCode, saveCar, updateProfile, verifyCode } from '../support/requests'
import { api, context, logMessages } from '../support/testServer'

afterEach(() => jest.restoreAllMocks())

const failQueries = (message, code) =>
  jest.spyOn(context.db.$client, 'query').mockRejectedValue(Object.assign(new Error(message), { code }))

describe('a refusal', () => {
  it('has a code and a message for an unknown route', async () => {
    const response = await api.get('/api/unknown').expect(404)

    expect(response.body).toEqual({ code: 'NOT_FOUND', message: expect.any(String) })
  })

  it('has a message for each invalid field', async () => {
    const car = await createCar()

    const response = await saveCar(car.owner, car.id, { ...car.input, year: 'soon', mileage: '25k' }).expect(400)

    expect(response.body).toEqual({
      code: 'INVALID_INPUT',
      message: expect.any(String),
      fieldErrors: { year: expect.stringContaining('1989'), mileage: expect.stringContaining('86,500') },
    })
  })

  it('has no fieldErrors when no field is at fault', async () => {
    const response = await api.get('/api/cars/not-a-uuid').expect(400)

    expect(response.body).toEqual({ code: 'INVALID_INPUT', message: expect.any(String) })
  })

  it('is 400 for malformed JSON', async () => {
    const response = await api.post('/api/auth/codes').type('json').send('{"email":')

    expect(response).toMatchObject({ status: 400, body: { code: 'MALFORMED_REQUEST' } })
  })

  it('is 413 and names the limit for a body over 100 kB', async () => {
    const response = await updateProfile(await createMember(), { region: 'x'.repeat(100 * 1024) })

    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('100 kB') } })
  })

  it.each([
    ['connect ECONNREFUSED', 'ECONNREFUSED'],
    ['the database system is shutting down', '57P03'],
    ['Connection terminated unexpectedly', undefined],
  ])('is 503 for the database error "%s"', async (message, code) => {
    failQueries(message, code)

    expect(await api.get('/api/cars')).toMatchObject({ status: 503, body: { code: 'SERVICE_UNAVAILABLE' } })
  })

  it('is 500 without the cause for an unexpected error', async () => {
    failQueries('relation "cars" does not exist', '42P01')

    const response = await api.get('/api/cars').expect(500)

    expect(response.body).toEqual({ code: 'INTERNAL_ERROR', message: expect.not.stringContaining('relation') })
  })
})

describe('GET /api/health', () => {
  it('returns 200 when the database answers', async () => {
    expect((await api.get('/api/health')).status).toBe(200)
  })

  it('returns 503 when the database fails for any reason', async () => {
    failQueries('password authentication failed', '28P01')

    expect((await api.get('/api/health')).status).toBe(503)
  })
})

describe('the log', () => {
  it('has the route pattern of a request, without ids, query or token', async () => {
    const car = await createCar()

    await api.get(`/api/cars/${car.id}?email=${car.owner.email}`).set(car.owner.authHeader)

    expect(logMessages).toEqual([expect.stringMatching(/^GET \/cars\/:carId status=200 durationMs=\d+$/)])
  })

  it('has no address, code, token or IP address after a sign-in', async () => {
    const email = generateEmail()
    const code = await receiveCode(email)
    const { body: session } = await verifyCode(email, code)
    await api.get(`/unknown/${email}`)
    await api.post('/api/auth/codes').type('json').send(`{"email":${email}`)

    const log = logMessages.join('\n')

    expect([email, code, session.token, '127.0.0.1'].filter((secret) => log.includes(secret))).toEqual([])
  })

  it('has the cause of a failed query without its bound values', async () => {
    const car = await createCar()
    failQueries('permission denied for table cars', '42501')

    await api.get(`/api/cars/${car.id}`)

    expect(logMessages.join('\n')).toContain('permission denied for table cars')
    expect(logMessages.join('\n')).not.toContain(car.id)
  })

  it('gets the error of a failed job without its query', async () => {
    failQueries('permission denied for table listings', '42501')

    await expect(runJob('expireListings')).rejects.toThrow(/^permission denied for table listings \(code=42501\)$/)
  })
})
