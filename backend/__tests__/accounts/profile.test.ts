import { randomUUID } from 'node:crypto'
import { profiles } from '../../src/models/Profile'
import { findRow, listTablesContaining, runSql } from '../support/database'
import { buildCarInput, createCar, createMember, createSession } from '../support/factories'
import { fetchProfile, reportCar, saveCar, signOut, updateProfile } from '../support/requests'
import { api } from '../support/testServer'

const ageSessions = (member, age) =>
  runSql('update sessions set last_used_at = last_used_at - $1::interval where auth_user_id = $2', [
    age,
    member.authUserId,
  ])

describe('a session', () => {
  it('is stored without its token', async () => {
    const member = await createMember()

    expect(await listTablesContaining(member.token)).toEqual([])
  })

  it.each(['', 'Bearer', 'Bearer unknown', 'Basic YTpi'])('is refused for the header %j', async (header) => {
    const response = await api.get('/api/me').set('Authorization', header)

    expect(response).toMatchObject({ status: 401, body: { code: 'SIGN_IN_REQUIRED' } })
  })

  it('is not needed on a public route, even with an unknown token', async () => {
    const response = await api.get('/api/cars').set('Authorization', 'Bearer unknown')

    expect(response.status).toBe(200)
  })

  it('expires after 90 days without use', async () => {
    const member = await createMember()
    await ageSessions(member, '90 days 1 second')

    expect((await fetchProfile(member)).status).toBe(401)
  })

  it('is extended by use', async () => {
    const member = await createMember()
    await ageSessions(member, '89 days')
    await fetchProfile(member)
    await ageSessions(member, '89 days')

    expect((await fetchProfile(member)).status).toBe(200)
  })

  it('is revoked by signing out', async () => {
    const member = await createMember()

    await signOut(member)

    expect((await fetchProfile(member)).status).toBe(401)
  })

  it('survives a sign-out on another device', async () => {
    const member = await createMember()

    await signOut(await createSession(member)).expect(204)

    expect((await fetchProfile(member)).status).toBe(200)
  })

  it('makes its responses uncacheable', async () => {
    const response = await fetchProfile(await createMember())

    expect(response.headers['cache-control']).toBe('no-store')
  })
})

describe('PATCH /api/me', () => {
  it('completes a first sign-in', async () => {
    const member = await createMember({ displayName: null, termsAcceptedAt: null })

    const response = await updateProfile(member, { displayName: ' Siân  O’Neill ', termsAccepted: true })

    expect(response.body).toMatchObject({ displayName: 'Siân O’Neill', termsAccepted: true })
  })

  it.each([{}, { region: 'Fife' }, { region: null }, { notifyEvents: false }, { displayName: '🚗'.repeat(40) }])(
    'changes only the fields of %j',
    async (fields) => {
      const member = await createMember({ region: 'Kent', notifyEvents: true, notifyListings: true })
      const { body: originalProfile } = await fetchProfile(member)

      const response = await updateProfile(member, fields)

      expect(response.body).toEqual({ ...originalProfile, ...fields })
    },
  )

  it('keeps the time at which the terms were first accepted', async () => {
    const termsAcceptedAt = new Date('2024-01-01T00:00:00Z')
    const member = await createMember({ termsAcceptedAt })

    await updateProfile(member, { termsAccepted: true }).expect(200)

    expect(await findRow(profiles, member.id)).toMatchObject({ termsAcceptedAt })
  })

  it('ignores the fields that only the console may set', async () => {
    const member = await createMember({ suspendedAt: new Date() })

    const response = await updateProfile(member, { role: 'editor', suspendedAt: null, isSuspended: false })

    expect(response.body).toMatchObject({ role: 'member', isSuspended: true })
  })

  it.each([
    ['displayName', 'A'],
    ['displayName', 'A'.repeat(41)],
    ['displayName', 'Al\0ex'],
    ['region', 'A'.repeat(61)],
    ['notifyEvents', 'false'],
    ['termsAccepted', false],
  ])('returns a field error for %s=%j', async (field, value) => {
    const response = await updateProfile(await createMember(), { [field]: value })

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { [field]: expect.any(String) } } })
  })
})

describe.each([{ displayName: null }, { termsAcceptedAt: null }])('a member with %j', (columns) => {
  const expectedRefusal = { status: 403, body: { code: 'PROFILE_INCOMPLETE' } }

  it('cannot save a car', async () => {
    const response = await saveCar(await createMember(columns), randomUUID(), await buildCarInput())

    expect(response).toMatchObject(expectedRefusal)
  })

  it('cannot report a car', async () => {
    const response = await reportCar(await createMember(columns), await createCar())

    expect(response).toMatchObject(expectedRefusal)
  })
})
