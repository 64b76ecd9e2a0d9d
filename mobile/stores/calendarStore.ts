import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { buildPersistOptions } from './persistence'

interface CalendarState {
  /** The device calendar's event id for each club event id that has been added. */
  calendarEventIds: Record<string, string>
}

export const useCalendarStore = create<CalendarState>()(
  persist(() => ({ calendarEventIds: {} }), buildPersistOptions('calendarEvents')),
)

/** Records that the club event `eventId` is in the device calendar. */
export const saveCalendarEventId = (eventId: string, calendarEventId: string): void => {
  useCalendarStore.setState((state) => ({
    calendarEventIds: { ...state.calendarEventIds, [eventId]: calendarEventId },
  }))
}
