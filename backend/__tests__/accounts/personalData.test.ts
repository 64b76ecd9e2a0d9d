import { sql } from 'drizzle-orm'
import { listTablesContaining, sendBehindLock } from '../support/database'
import { createCar, createMember, createSession } from '../support/factories'
import { runJob, runQueuedJobs } from '../support/jobs'
import { createPopulatedAccount } from '../support/populatedAccount'
import { deleteAccount, fetchMedia, fetchProfile, listPhotoFiles, receiveCode, verifyCode } from '../support/requests'
import { api } from '../support/testServer'

const purgeDeletedAccounts = async () => {
  await runJob('purgeDeletedAccounts')
  await runQueuedJobs()
}

describe('POST /api/me/deletion', () => {
  it.each(['delete', '', null])('keeps the account when the confirmation is %j', async (confirmation) => {
    const member = await createMember()

    await deleteAccount(member, confirmation).expect(400)

    expect((await fetchProfile(member)).status).toBe(200)
  })

  it('revokes the sessions of every device', async () => {
    const member = await createMember()
    const secondDevice = await createSession(member)

    await deleteAccount(member).expect(204)

    expect((await fetchProfile(member)).status).toBe(401)
    expect((await fetchProfile(secondDevice)).status).toBe(401)
  })

  it('removes the address at once', async () => {
    const { member } = await createPopulatedAccount()

    await deleteAccount(member)

    expect(await listTablesContaining(member.email)).toEqual([])
  })

  it('makes the next sign-in create an empty account', async () => {
    const { owner } = await createCar()
    await deleteAccount(owner)

    const { body: session } = await verifyCode(owner.email, await receiveCode(owner.email))

    expect(session.profile.displayName).toBeNull()
    expect((await api.get('/api/me/cars').auth(session.token, { type: 'bearer' })).body.items).toEqual([])
  })

  it('gives a concurrent sign-in a new account', async () => {
    const member = await createMember()
    const code = await receiveCode(member.email)

    const responses = await sendBehindLock(sql`select from profiles for update`, [
      deleteAccount(member),
      verifyCode(member.email, code),
    ])

    expect(responses).toMatchObject([{ status: 204 }, { status: 200, body: { profile: { displayName: null } } }])
  })

  it('makes a concurrent write that refers to the account return 404', async () => {
    const member = await createMember()

    const responses = await sendBehindLock(sql`select from sessions for update`, [
      deleteAccount(member),
      api.post('/api/me/passkey-challenges').set(member.authHeader),
    ])

    expect(responses).toMatchObject([{ status: 204 }, { status: 404 }])
  })
})

describe('the purgeDeletedAccounts job', () => {
  it('leaves no row with the id of the profile or its car', async () => {
    const { member, car } = await createPopulatedAccount()
    await deleteAccount(member)
    expect(await listTablesContaining(member.id)).not.toEqual([])

    await purgeDeletedAccounts()

    expect(await listTablesContaining(member.id)).toEqual([])
    expect(await listTablesContaining(car.id)).toEqual([])
  })

  it('leaves no photo, receipt or unattached upload on the disk', async () => {
    const { member, photos } = await createPopulatedAccount()
    await deleteAccount(member)

    await purgeDeletedAccounts()

    expect(await Promise.all(photos.map(listPhotoFiles))).toEqual([[], [], []])
  })

  it('leaves a new account on the same address untouched', async () => {
    const { owner: deletedMember } = await createCar({ photoCount: 1 })
    await deleteAccount(deletedMember)
    const newCar = await createCar({ owner: await createMember({ email: deletedMember.email }), photoCount: 1 })

    await purgeDeletedAccounts()

    expect((await fetchProfile(newCar.owner)).status).toBe(200)
    expect((await fetchMedia(newCar.photos[0].url)).status).toBe(200)
  })
})

describe('GET /api/me/export', () => {
  it('returns everything stored about the member and nothing of other members', async () => {
    const { member, car, listing, record, photos, passkey, otherCar } = await createPopulatedAccount()

    const response = await api.get('/api/me/export').set(member.authHeader)

    expect(response.body).toMatchObject({
      profile: { id: member.id, email: member.email, termsAcceptedAt: expect.any(String) },
      cars: [{ id: car.id, chassisNo: car.chassisNo }],
      listings: [{ id: listing.id, contactValue: listing.contactValue }],
      serviceRecords: [record],
      photos: expect.arrayContaining(photos),
      passkeys: [{ id: passkey.id }],
      sessions: [{ lastUsedAt: expect.any(String) }],
      pushTokens: [{ token: member.pushToken }],
      notifications: [{ title: 'New event' }],
      blockedMembers: [{ id: otherCar.owner.id }],
      reports: [{ carId: otherCar.id }],
    })
  })
})
