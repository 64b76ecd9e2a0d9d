import { formatCarTitle, formatUkDate, LISTING_LIFETIME_DAYS } from '@teledial/domain'
import { and, eq, isNull, lte, sql } from 'drizzle-orm'
import type { AppContext } from '../context'
import { translateText } from '../lang/i18n'
import { authUsers } from '../models/AuthUser'
import { cars } from '../models/Car'
import { listings } from '../models/Listing'
import { models } from '../models/Model'
import { profiles } from '../models/Profile'
import { runTransaction } from '../utils/database'
import { deliverOnce } from '../utils/deliverOnce'
import { addToNow } from '../utils/sqlTime'
import { isCarVisible } from './carVisibility'
import { isActiveListingOfCar, isListingOverdue, withdrawOverdueListing } from './listingQueries'

const REMINDER_LEAD_DAYS = 7

const isReminderDue = and(
  lte(listings.endsAt, addToNow(REMINDER_LEAD_DAYS, 'days')),
  sql`exists (select from ${cars} where ${isActiveListingOfCar} and ${isCarVisible})`,
)

/** Changes every active listing past its `endsAt` to withdrawn. */
export const expireListings = async ({ db }: AppContext): Promise<void> => {
  const overdueListings = await db.select({ carId: listings.carId }).from(listings).where(isListingOverdue)
  for (const { carId } of overdueListings) {
    await runTransaction(db, async (tx) => {
      await tx.select({ id: cars.id }).from(cars).where(eq(cars.id, carId)).for('update')
      await withdrawOverdueListing(tx, carId)
    })
  }
}

/** Mails each seller whose listing ends within a week, once per listing lifetime. */
export const mailExpiryReminders = async (context: AppContext): Promise<void> => {
  const expiringListings = await context.db
    .select({
      id: listings.id,
      endsAt: sql`${listings.endsAt}`.mapWith(listings.endsAt),
      year: cars.year,
      modelName: models.name,
      email: authUsers.email,
    })
    .from(cars)
    .innerJoin(listings, isActiveListingOfCar)
    .innerJoin(models, eq(models.id, cars.modelId))
    .innerJoin(profiles, eq(profiles.id, cars.ownerId))
    .innerJoin(authUsers, eq(authUsers.id, profiles.authUserId))
    .where(and(isReminderDue, isNull(listings.reminderSentAt)))

  for (const listing of expiringListings) {
    const values = {
      carTitle: formatCarTitle(listing),
      endDate: formatUkDate(listing.endsAt),
      days: LISTING_LIFETIME_DAYS,
    }
    const delivery = { deliveredAtColumn: listings.reminderSentAt, rowId: listing.id, condition: isReminderDue }
    await deliverOnce(context, delivery, () =>
      context.mailGateway.sendMail({
        to: listing.email,
        subject: translateText('mail.expiryReminderSubject', values),
        text: translateText('mail.expiryReminderBody', values),
      }),
    )
  }
}
