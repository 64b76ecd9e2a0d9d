import { screen, waitFor } from '@testing-library/react-native'
import axios from 'axios'
import { launchApp, terminateApp } from '../support/app'
import { backendUrl, runCommand, runSql } from '../support/backend'
import { callApi, createCar, createCarForSale, createEvent, createMember } from '../support/factories'
import { fillListing, launchAtCarAction, launchAtTab, UNREACHABLE_MESSAGE } from '../support/flows'
import { pressButton, pressControl } from '../support/interactions'
import { dropRequests } from '../support/network'
import { phone, resumeApp, tapNotification } from '../support/phone'

const PERMISSION_HINT = 'Notifications are off for Teledial. Allow them in Settings.'
const LISTING_NOTIFICATION = { title: 'New car for sale', body: '1989 928 S4, £25,000, Surrey' }

const waitForNotification = async () => {
  await waitFor(() => expect(phone.notifications).toHaveLength(1))
  return phone.notifications[0]
}

const waitForAnnouncement = () =>
  waitFor(async () => expect(await runSql('select from listings where announced_at is not null')).toHaveLength(1))

/** Publishes a listing as a seller who follows new listings on a phone of their own. */
const publishAsSubscriber = async () => {
  const seller = await createMember({ notifyListings: true })
  await callApi(seller, 'PUT', '/me/push-token', { token: 'seller-phone', platform: 'ios' })
  await createCarForSale({ owner: seller })
  await waitForAnnouncement()
  return seller
}

describe('the production polling gateways', () => {
  const defineTask = jest.fn()

  const loadGateways = () => {
    const keychain = new Map()
    jest.doMock('expo-secure-store', () => ({
      getItemAsync: async (key) => keychain.get(key) ?? null,
      setItemAsync: async (key, value) => keychain.set(key, value),
    }))
    jest.doMock('expo-task-manager', () => ({ defineTask }))
    jest.doMock('expo-background-task', () => ({
      BackgroundTaskResult: { Success: 1, Failed: 2 },
      registerTaskAsync: async () => undefined,
      unregisterTaskAsync: async () => undefined,
    }))
    jest.doMock('expo-notifications', () => ({
      AndroidImportance: { DEFAULT: 5 },
      getDevicePushTokenAsync: async () => ({ data: phone.pushToken }),
      getPermissionsAsync: async () => ({ granted: true }),
      scheduleNotificationAsync: async ({ content }) => phone.notifications.push(content),
      setNotificationChannelAsync: async () => null,
      setNotificationHandler: () => undefined,
    }))
    return {
      push: jest.requireActual('@teledial/mobile/gateways/pushGateway').pollingPushGateway,
      tokenStorage: jest.requireActual('@teledial/mobile/gateways/tokenStorage').secureTokenStorage,
    }
  }

  beforeEach(() => runCommand('selectPushGateway', 'production'))

  it('check 9: tell a member who turned listings on, and not the seller', async () => {
    await launchAtTab('Me', { member: await createMember(), loadGateways })
    await pressControl('switch', 'New cars for sale')

    const seller = await publishAsSubscriber()
    resumeApp()

    expect(await waitForNotification()).toMatchObject(LISTING_NOTIFICATION)
    expect(await callApi(seller, 'GET', '/me/push-messages')).toEqual({ items: [] })
  })

  it('deliver a message once from the background task', async () => {
    await launchApp({ member: await createMember({ notifyListings: true }), loadGateways })
    await publishAsSubscriber()
    const [, runBackgroundTask] = defineTask.mock.lastCall

    await runBackgroundTask()
    await runBackgroundTask()

    expect(phone.notifications).toMatchObject([LISTING_NOTIFICATION])
  })
})

describe('the fake push gateways', () => {
  it('check 9: tell a member who turned listings on about a new car for sale', async () => {
    await launchAtTab('Me', { member: await createMember() })
    await pressControl('switch', 'New cars for sale')

    await createCarForSale()

    expect(await waitForNotification()).toMatchObject(LISTING_NOTIFICATION)
  })

  it('check 9: do not tell the seller', async () => {
    await launchAtCarAction(
      await createCar({ owner: await createMember({ notifyListings: true }), photoCount: 1 }),
      'Sell',
    )
    await fillListing()

    await pressButton('Publish')
    await waitForAnnouncement()

    expect(await runSql('select token from push_tokens')).toEqual([{ token: phone.pushToken }])
    expect((await axios.post(`${backendUrl}/dev/push/${phone.pushToken}`)).data.items).toEqual([])
    expect(phone.notifications).toEqual([])
  })
})

describe('a tap on a notification', () => {
  it('opens an event that is newer than the saved list', async () => {
    await launchApp({ member: await createMember({ notifyEvents: true }) })
    await createEvent()
    await runCommand('enqueueJob', 'notifyNewEvents')
    const notification = await waitForNotification()

    tapNotification(notification)

    expect(notification.title).toBe('New event')
    expect(await screen.findByRole('heading', { name: 'Sample meet' })).toBeOnTheScreen()
  })

  it('opens the car from a cold start', async () => {
    await launchApp({ member: await createMember({ notifyListings: true }) })
    await createCarForSale()
    phone.launchNotification = await waitForNotification()
    await terminateApp()

    await launchApp()

    expect(screen.getByRole('button', { name: 'E-mail the seller' })).toBeOnTheScreen()
  })
})

describe('the toggles', () => {
  it('start off, without asking for permission', async () => {
    await launchAtTab('Me', { member: await createMember() })

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2)
    expect(phone.gateways.notifications.requestPermission).not.toHaveBeenCalled()
  })

  it('revert with a hint when permission is denied', async () => {
    const member = await createMember()
    phone.allowsNotifications = false
    await launchAtTab('Me', { member })

    await pressControl('switch', 'New UK events')

    expect(screen.getByRole('switch', { name: 'New UK events' })).not.toBeChecked()
    expect(screen.getByText(PERMISSION_HINT)).toBeOnTheScreen()
    expect(await callApi(member, 'GET', '/me')).toMatchObject({ notifyEvents: false })
  })

  it('revert when the change cannot be saved', async () => {
    await launchAtTab('Me', { member: await createMember() })
    dropRequests()

    await pressControl('switch', 'New UK events')

    expect(screen.getByRole('switch', { name: 'New UK events' })).not.toBeChecked()
    expect(screen.getByRole('alert', { name: UNREACHABLE_MESSAGE })).toBeOnTheScreen()
  })

  it('show the hint when permission is revoked in Settings', async () => {
    await launchAtTab('Me', { member: await createMember({ notifyEvents: true }) })
    expect(screen.queryByText(PERMISSION_HINT)).not.toBeOnTheScreen()

    phone.allowsNotifications = false
    resumeApp()

    expect(await screen.findByText(PERMISSION_HINT)).toBeOnTheScreen()
  })
})

describe('a message that the fake gateway emits', () => {
  it('is shown as a notification', async () => {
    const push = jest.requireActual('@teledial/dev-mobile/fakePushGateway').createFakePushGateway('fixed-token')
    await launchApp({ member: await createMember({ notifyEvents: true }), loadGateways: () => ({ push }) })

    await push.emitMessage({ title: 'New event' })

    expect(phone.notifications).toEqual([{ title: 'New event' }])
  })
})
