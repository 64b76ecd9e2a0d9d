import type { ClubEvent } from '@teledial/domain'
import { gt } from 'drizzle-orm'
import type { AppContext } from '../context'
import { events } from '../models/Event'
import { getPreparedQuery } from '../utils/preparedQueries'
import { NOW } from '../utils/sqlTime'

/** An event is upcoming until it ends. */
export const isEventUpcoming = gt(events.endsAt, NOW)

/** Lists the upcoming events, soonest first. */
export const listUpcomingEvents = async ({ db }: AppContext): Promise<ClubEvent[]> => {
  const rows = await getPreparedQuery(db, 'listUpcomingEvents', () =>
    db.select().from(events).where(isEventUpcoming).orderBy(events.startsAt, events.id),
  ).execute()
  return rows.map(({ announcedAt, ...event }) => ({
    ...event,
    startsAt: event.startsAt.toISOString(),
    endsAt: event.endsAt.toISOString(),
  }))
}
