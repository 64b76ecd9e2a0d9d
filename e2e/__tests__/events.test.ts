import { screen } from '@testing-library/react-native'
import { enableAirplaneMode, launchApp, relaunchApp } from '../support/app'
import { advanceClock } from '../support/clock'
import { createEvent } from '../support/factories'
import { doubleTapButton, openTab, pressButton } from '../support/interactions'
import { phone } from '../support/phone'

const openEvent = async () => {
  await openTab('Events')
  await pressButton('Sample meet')
}

const launchAtEvent = async (eventFields = {}) => {
  await createEvent(eventFields)
  await launchApp()
  await openEvent()
}

describe('Events', () => {
  it('shows UK times on the day the clocks change, on a phone in another zone', async () => {
    await launchAtEvent({ startsAt: '2099-03-29T00:30Z', endsAt: '2099-03-29T09:00Z' })

    expect(new Date('2099-03-29T00:30Z').getDate()).toBe(28)
    expect(screen.getByText('Sunday 29 March 2099, 00:30')).toBeOnTheScreen()
    expect(screen.getByText('Sunday 29 March 2099, 10:00')).toBeOnTheScreen()
  })

  it('says "No upcoming events" once the saved event has ended', async () => {
    await createEvent({ startsAt: new Date(), endsAt: new Date(Date.now() + 3_600_000) })
    await launchApp()
    await openEvent()
    await enableAirplaneMode()

    advanceClock({ hours: 2 })
    await relaunchApp()

    await openTab('Events')
    expect(screen.getByText('No upcoming events')).toBeOnTheScreen()
  })
})

describe('Add to calendar', () => {
  it('check 11: shows a toast and creates no entry when permission is denied', async () => {
    const deviceCalendar = { allowsModifications: true, createEvent: jest.fn() }
    jest.doMock('expo-calendar', () => ({
      EntityTypes: { EVENT: 'event' },
      requestCalendarPermissions: async () => ({ granted: false }),
      getDefaultCalendarSync: () => deviceCalendar,
      getCalendars: async () => [deviceCalendar],
    }))
    await createEvent()
    await launchApp({
      loadGateways: () => ({
        calendar: jest.requireActual('@teledial/mobile/gateways/calendarGateway').nativeCalendarGateway,
      }),
    })
    await openEvent()

    await pressButton('Add to calendar')

    expect(screen.getByRole('alert', { name: /can’t use your calendar/ })).toBeOnTheScreen()
    expect(deviceCalendar.createEvent).not.toHaveBeenCalled()
  })

  it('can be tried again when the phone has no writable calendar', async () => {
    phone.gateways.calendar.addEvent.mockResolvedValue({ status: 'noCalendar' })
    await launchAtEvent()

    await pressButton('Add to calendar')

    expect(screen.getByRole('alert', { name: /no calendar we can add to/ })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeEnabled()
  })

  it('adds one entry on a double tap', async () => {
    await launchAtEvent()

    await doubleTapButton('Add to calendar')

    expect(phone.gateways.calendar.addEvent.mock.calls).toMatchObject([[{ title: 'Sample meet' }]])
  })

  it('stays blocked for an added event after a relaunch', async () => {
    await launchAtEvent()
    await pressButton('Add to calendar')

    await relaunchApp()

    await openEvent()
    expect(screen.getByRole('button', { name: 'In your calendar' })).toBeDisabled()
  })
})
