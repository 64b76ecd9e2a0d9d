import type { AppContext } from '@teledial/backend/src/context'
import { profiles } from '@teledial/backend/src/models/Profile'
import * as accountService from '@teledial/backend/src/services/accountService'
import * as catalogueService from '@teledial/backend/src/services/catalogueService'
import type { Profile } from '@teledial/domain'
import { eq } from 'drizzle-orm'
import { TEST_ACCOUNTS } from '../testAccounts'
import { createSampleCar, publishSampleListing } from './sampleCars'
import { createSampleEvents } from './sampleEvents'
import { createSampleHistory } from './sampleHistory'

const SAMPLE_MEMBER_NUMBERS = [1, 2, 3]

const createMember = async (
  context: AppContext,
  { email, ...fields }: Pick<Profile, 'email' | 'displayName' | 'role'>,
): Promise<string> => {
  const { profileId } = await accountService.findOrCreateAccount(context, email)
  await context.db
    .update(profiles)
    .set({ ...fields, termsAcceptedAt: new Date() })
    .where(eq(profiles.id, profileId))
  return profileId
}

/** Loads the test logins, a car of each model for three sample members, and events, unless any account exists. */
export const seedSampleData = async (context: AppContext): Promise<void> => {
  if ((await context.db.$count(profiles)) > 0) {
    return
  }
  console.log('Loading sample data…')

  const [ownerAccount, ...otherAccounts] = TEST_ACCOUNTS
  const testOwnerId = await createMember(context, ownerAccount)
  await Promise.all(otherAccounts.map((account) => createMember(context, account)))
  await createSampleEvents(context)

  const models = await catalogueService.listModels(context)
  for (const number of SAMPLE_MEMBER_NUMBERS) {
    const memberId = await createMember(context, {
      email: `member${number}@teledial.example`,
      displayName: `Sample Member ${number}`,
      role: 'member',
    })
    await Promise.all(
      models.map(async (model, modelIndex) => {
        const isTestOwnersCar = number === 1 && model.slug === '928-s4'
        const ownerId = isTestOwnersCar ? testOwnerId : memberId
        const sampleIndex = number * models.length + modelIndex
        const car = await createSampleCar(context, ownerId, model, sampleIndex)
        if (isTestOwnersCar) {
          await createSampleHistory(context, car)
        } else if (sampleIndex % 3 === 0) {
          await publishSampleListing(context, ownerId, car, sampleIndex)
        }
      }),
    )
  }
}
