import { formatCarTitle, formatPounds, formatUkDate, type PushMessage } from '@teledial/domain'
import { and, eq, isNull, type SQL } from 'drizzle-orm'
import type { AppContext } from '../context'
import { translateText } from '../lang/i18n'
import { cars } from '../models/Car'
import { events } from '../models/Event'
import { listings } from '../models/Listing'
import { models } from '../models/Model'
import { profiles } from '../models/Profile'
import { pushTokens } from '../models/PushToken'
import { deliverOnce } from '../utils/deliverOnce'
import * as eventService from './eventService'
import { isActiveListingOfCar } from './listingQueries'
import { isInEventAudience, isInListingAudience } from './pushAudience'

const sendToAudience = async ({ db, pushGateway }: AppContext, audience: SQL, message: PushMessage): Promise<void> => {
  const recipients = await db
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .innerJoin(profiles, eq(profiles.id, pushTokens.profileId))
    .where(audience)
  const tokens = recipients.map(({ token }) => token)
  await pushGateway.sendMessage(tokens, message)
}

/** Sends "New event" for each upcoming event that has not been announced. */
export const notifyNewEvents = async (context: AppContext): Promise<void> => {
  const newEvents = await context.db
    .select()
    .from(events)
    .where(and(eventService.isEventUpcoming, isNull(events.announcedAt)))

  for (const { id, title, town, startsAt } of newEvents) {
    await deliverOnce(context, { deliveredAtColumn: events.announcedAt, rowId: id }, () =>
      sendToAudience(context, isInEventAudience(id), {
        title: translateText('push.newEventTitle'),
        body: translateText('push.newEventBody', { date: formatUkDate(startsAt), title, town }),
        data: { eventId: id },
      }),
    )
  }
}

/** Sends "New car for sale" for each active listing that has not been announced. */
export const notifyNewListings = async (context: AppContext): Promise<void> => {
  const newListings = await context.db
    .select({ listing: listings, year: cars.year, modelName: models.name })
    .from(cars)
    .innerJoin(listings, isActiveListingOfCar)
    .innerJoin(models, eq(models.id, cars.modelId))
    .where(isNull(listings.announcedAt))

  for (const { listing, ...car } of newListings) {
    await deliverOnce(context, { deliveredAtColumn: listings.announcedAt, rowId: listing.id }, () =>
      sendToAudience(context, isInListingAudience(listing.id), {
        title: translateText('push.newListingTitle'),
        body: translateText('push.newListingBody', {
          carTitle: formatCarTitle(car),
          price: formatPounds(listing.priceGbp),
          locationArea: listing.locationArea,
        }),
        data: { carId: listing.carId, listingId: listing.id },
      }),
    )
  }
}
