import * as Calendar from 'expo-calendar'
import { Platform } from 'react-native'
import { nativeCalendarGateway } from '../../gateways/calendarGateway'

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  requestCalendarPermissions: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  getCalendars: jest.fn(),
}))

const EVENT = {
  id: 'club-event',
  title: 'Spring meet',
  description: 'Coffee and cars',
  startsAt: '2027-04-10T09:00:00.000Z',
  endsAt: '2027-04-10T15:00:00.000Z',
  venueName: 'Motor Museum',
  town: 'Gaydon',
  postcodeArea: 'CV35',
}

const createCalendar = (name, overrides = {}) => ({
  allowsModifications: true,
  isPrimary: false,
  createEvent: jest.fn(async () => ({ id: `event-in-${name}` })),
  ...overrides,
})

/** The first calendar is the default on iOS. */
const setDeviceCalendars = (calendars) => {
  Calendar.getCalendars.mockResolvedValue(calendars)
  Calendar.getDefaultCalendarSync.mockImplementation(() => {
    if (Platform.OS === 'android' || calendars.length === 0) {
      throw new Error('Could not find the default calendar')
    }
    return calendars[0]
  })
}

let calendar

beforeEach(() => {
  calendar = createCalendar('home')
  setDeviceCalendars([calendar])
  Calendar.requestCalendarPermissions.mockReset().mockResolvedValue({ granted: true })
})

it('requests write-only access', async () => {
  await nativeCalendarGateway.addEvent(EVENT)

  expect(Calendar.requestCalendarPermissions).toHaveBeenCalledWith(true)
})

it('writes the event in the UK time zone', async () => {
  await nativeCalendarGateway.addEvent(EVENT)

  expect(calendar.createEvent).toHaveBeenCalledWith({
    title: 'Spring meet',
    notes: 'Coffee and cars',
    location: 'Motor Museum, Gaydon CV35',
    startDate: new Date(EVENT.startsAt),
    endDate: new Date(EVENT.endsAt),
    timeZone: 'Europe/London',
  })
})

it('returns the id of the calendar event', async () => {
  expect(await nativeCalendarGateway.addEvent(EVENT)).toEqual({ status: 'added', calendarEventId: 'event-in-home' })
})

it('writes nothing when permission is denied', async () => {
  Calendar.requestCalendarPermissions.mockResolvedValue({ granted: false })

  expect(await nativeCalendarGateway.addEvent(EVENT)).toEqual({ status: 'denied' })
  expect(calendar.createEvent).not.toHaveBeenCalled()
})

it('returns noCalendar when the phone has no calendar', async () => {
  setDeviceCalendars([])

  expect(await nativeCalendarGateway.addEvent(EVENT)).toEqual({ status: 'noCalendar' })
})

describe('on Android', () => {
  let replacedPlatform
  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android')
  })
  afterEach(() => replacedPlatform.restore())

  it('prefers the primary calendar', async () => {
    setDeviceCalendars([createCalendar('work'), createCalendar('primary', { isPrimary: true })])

    expect(await nativeCalendarGateway.addEvent(EVENT)).toMatchObject({ calendarEventId: 'event-in-primary' })
  })

  it('skips a read-only calendar', async () => {
    setDeviceCalendars([createCalendar('holidays', { allowsModifications: false, isPrimary: true }), calendar])

    expect(await nativeCalendarGateway.addEvent(EVENT)).toMatchObject({ calendarEventId: 'event-in-home' })
  })
})
