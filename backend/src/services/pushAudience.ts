import { eq, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { cars } from '../models/Car'
import { events } from '../models/Event'
import { listings } from '../models/Listing'
import { profiles } from '../models/Profile'
import { isCarVisible, isOwnerNotBlockedBy } from './carVisibility'
import * as eventService from './eventService'
import { isActiveListingOfCar } from './listingQueries'

/** Builds the condition that a row of `profiles` should be told about `eventId` now. */
export const isInEventAudience = (eventId: SQLWrapper | string): SQL => sql`(
  ${profiles.notifyEvents} and exists (
    select from ${events} where ${eq(events.id, eventId)} and ${eventService.isEventUpcoming}
  )
)`

/** Builds the condition that a row of `profiles` should be told about `listingId` now. */
export const isInListingAudience = (listingId: SQLWrapper | string): SQL => sql`(
  ${profiles.notifyListings} and exists (
    select from ${cars} join ${listings} on ${isActiveListingOfCar}
    where ${eq(listings.id, listingId)} and ${isCarVisible}
      and ${ne(cars.ownerId, profiles.id)} and ${isOwnerNotBlockedBy(profiles.id)}
  )
)`
