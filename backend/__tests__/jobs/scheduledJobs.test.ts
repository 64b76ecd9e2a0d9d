import { JOB_DEFINITIONS } from '../../src/jobs/jobDefinitions'
import { runSql } from '../support/database'
import { generateEmail, runConcurrently } from '../support/factories'
import { runJob } from '../support/jobs'
import { fetchSignInOptions } from '../support/passkeys'
import { createPopulatedAccount } from '../support/populatedAccount'
import { receiveCode } from '../support/requests'

describe('the job schedule', () => {
  it('includes every job except the one that needs a payload', () => {
    const unscheduledNames = Object.keys(JOB_DEFINITIONS).filter((name) => !JOB_DEFINITIONS[name].schedule)

    expect(unscheduledNames).toEqual(['deletePhotoFiles'])
  })
})

describe('the deleteExpiredRows job', () => {
  beforeAll(async () => {
    await createPopulatedAccount()
    await createPopulatedAccount()
    await runConcurrently(2, () => receiveCode(generateEmail()))
    await runConcurrently(2, fetchSignInOptions)
  })

  it.each([
    ['sign_in_codes', "expires_at = now() - interval '1 second'"],
    ['passkey_challenges', "expires_at = now() - interval '1 second'"],
    ['push_messages', "created_at = now() - interval '8 days'"],
    ['sessions', "last_used_at = now() - interval '91 days'"],
    ['rate_limits', 'expire = 0'],
  ])('deletes only the expired row of %s', async (tableName, expiryAssignment) => {
    await runSql(`update ${tableName} set ${expiryAssignment} where ctid = (select ctid from ${tableName} limit 1)`)
    const originalRows = await runSql(`select from ${tableName}`)

    await runJob('deleteExpiredRows')

    expect(await runSql(`select from ${tableName}`)).toHaveLength(originalRows.length - 1)
  })
})
