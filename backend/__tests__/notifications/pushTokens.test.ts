import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { runSql, sendBehindLock } from '../support/database'
import { createEvent, createMember, createSession, createSubscriber } from '../support/factories'
import { runJob } from '../support/jobs'
import { deleteAccount, fetchPushMessages, registerPushToken, signOut } from '../support/requests'
import { api } from '../support/testServer'

let subscriber

beforeEach(async () => {
  subscriber = await createSubscriber()
})

const listTokens = async (member) =>
  (await runSql('select token from push_tokens where profile_id = $1', [member.id])).map(({ token }) => token)

const announceEvent = async () => {
  await createEvent()
  await runJob('notifyNewEvents')
}

const acknowledgeMessage = (member, message) => api.delete(`/api/me/push-messages/${message.id}`).set(member.authHeader)

describe('PUT /api/me/push-token', () => {
  it('replaces the token of the session', async () => {
    const newToken = randomUUID()

    await registerPushToken(subscriber, newToken)

    expect(await listTokens(subscriber)).toEqual([newToken])
  })

  it('keeps waiting messages when the same token is registered again', async () => {
    await announceEvent()

    await registerPushToken(subscriber, subscriber.pushToken).expect(204)

    expect(await fetchPushMessages(subscriber)).toHaveLength(1)
  })

  it('moves a token to the member who registers it last', async () => {
    const nextMember = await createMember()

    await registerPushToken(nextMember, subscriber.pushToken)

    expect(await listTokens(subscriber)).toEqual([])
    expect(await listTokens(nextMember)).toEqual([subscriber.pushToken])
  })

  it('does not give the next member of a token the messages of the previous one', async () => {
    await announceEvent()
    const nextMember = await createMember({ notifyEvents: true })

    await registerPushToken(nextMember, subscriber.pushToken).expect(204)

    expect(await fetchPushMessages(nextMember)).toEqual([])
  })

  it('keeps the later of two tokens that one session registers concurrently', async () => {
    const laterToken = randomUUID()

    const responses = await sendBehindLock(sql`lock table push_tokens in share mode`, [
      registerPushToken(subscriber, randomUUID()),
      registerPushToken(subscriber, laterToken),
    ])

    expect(responses).toMatchObject([{ status: 204 }, { status: 204 }])
    expect(await listTokens(subscriber)).toEqual([laterToken])
  })
})

describe.each([
  ['signing out', signOut],
  ['deleting the account', deleteAccount],
])('%s', (_name, endSession) => {
  it('deletes the push token', async () => {
    await endSession(subscriber)

    expect(await listTokens(subscriber)).toEqual([])
  })

  it('deletes a token whose registration is in progress', async () => {
    const responses = await sendBehindLock(sql`select from push_tokens for update`, [
      registerPushToken(subscriber, randomUUID()),
      endSession(subscriber),
    ])

    expect(responses).toMatchObject([{ status: 204 }, { status: 204 }])
    expect(await listTokens(subscriber)).toEqual([])
  })

  it('makes a registration that arrives during it return 401', async () => {
    const responses = await sendBehindLock(sql`select from push_tokens for update`, [
      endSession(subscriber),
      registerPushToken(subscriber, randomUUID()),
    ])

    expect(responses).toMatchObject([{ status: 204 }, { status: 401 }])
  })
})

describe('a push message', () => {
  it('is acknowledged separately by each device of a member', async () => {
    const secondDevice = await createSession(subscriber)
    await registerPushToken(secondDevice, randomUUID())
    await announceEvent()
    const [message] = await fetchPushMessages(subscriber)

    await acknowledgeMessage(subscriber, message).expect(204)

    expect(await fetchPushMessages(subscriber)).toEqual([])
    expect(await fetchPushMessages(secondDevice)).toHaveLength(1)
  })

  it('cannot be acknowledged by another member', async () => {
    await announceEvent()
    const [message] = await fetchPushMessages(subscriber)

    const response = await acknowledgeMessage(await createSubscriber(), message)

    expect(response.status).toBe(404)
  })

  it.each([
    ['6 days', 1],
    ['7 days 1 second', 0],
  ])('aged %s is delivered %i times', async (age, expectedCount) => {
    await announceEvent()

    await runSql('update push_messages set created_at = created_at - $1::interval', [age])

    expect(await fetchPushMessages(subscriber)).toHaveLength(expectedCount)
  })
})
