import { type ClubEvent, UK_TIME_ZONE } from '@teledial/domain'
import * as Calendar from 'expo-calendar'
import { Platform } from 'react-native'
import { formatEventAddress } from '../utils/eventFormat'

export type CalendarResult = { status: 'added'; calendarEventId: string } | { status: 'denied' | 'noCalendar' }

export interface CalendarGateway {
  /** Requests calendar permission and then writes `event`. */
  addEvent: (event: ClubEvent) => Promise<CalendarResult>
}

const findIosCalendar = (): Calendar.ExpoCalendar | undefined => {
  try {
    return Calendar.getDefaultCalendarSync()
  } catch {
    // The call throws when the phone has no default calendar.
    return undefined
  }
}

/** Android has no default calendar, so this prefers the primary one of the writable calendars. */
const findAndroidCalendar = async (): Promise<Calendar.ExpoCalendar | undefined> => {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT)
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications)
  return writableCalendars.find((calendar) => calendar.isPrimary) ?? writableCalendars[0]
}

export const nativeCalendarGateway: CalendarGateway = {
  addEvent: async (event) => {
    const isWriteOnly = true
    const { granted } = await Calendar.requestCalendarPermissions(isWriteOnly)
    if (!granted) {
      return { status: 'denied' }
    }
    const calendar = Platform.OS === 'ios' ? findIosCalendar() : await findAndroidCalendar()
    if (!calendar) {
      return { status: 'noCalendar' }
    }

    const { id } = await calendar.createEvent({
      title: event.title,
      notes: event.description,
      location: formatEventAddress(event),
      startDate: new Date(event.startsAt),
      endDate: new Date(event.endsAt),
      timeZone: UK_TIME_ZONE,
    })
    return { status: 'added', calendarEventId: id }
  },
}
