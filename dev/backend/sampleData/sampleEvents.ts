import type { AppContext } from '@teledial/backend/src/context'
import { events } from '@teledial/backend/src/models/Event'
import moment from 'moment'

const SAMPLE_EVENTS = [
  { title: 'Sample breakfast meet', town: 'Harrogate', postcodeArea: 'HG3', daysAhead: 10, durationHours: 3 },
  {
    title: 'Sample technical day: timing belts',
    town: 'Bicester',
    postcodeArea: 'OX26',
    daysAhead: 37,
    durationHours: 7,
  },
  { title: 'Sample Highland tour', town: 'Pitlochry', postcodeArea: 'PH16', daysAhead: 120, durationHours: 54 },
  { title: 'Sample national gathering', town: 'Warwick', postcodeArea: 'CV35', daysAhead: 185, durationHours: 8 },
]

/** Creates upcoming events, one of which lasts several days. */
export const createSampleEvents = async ({ db }: AppContext): Promise<void> => {
  const rows = SAMPLE_EVENTS.map(({ daysAhead, durationHours, ...event }) => {
    const start = moment.utc().startOf('day').add({ days: daysAhead, hours: 9 })
    return {
      ...event,
      venueName: 'Sample venue',
      description: 'A sample event for development. It is not taking place.',
      startsAt: start.toDate(),
      endsAt: start.clone().add(durationHours, 'hours').toDate(),
      announcedAt: new Date(),
    }
  })
  await db.insert(events).values(rows)
}
