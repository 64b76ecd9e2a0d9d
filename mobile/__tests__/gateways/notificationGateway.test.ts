import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { nativeNotificationGateway } from '../../gateways/notificationGateway'

let mockDevice

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (channelId) => mockDevice.channelIds.push(channelId),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockDevice.requests.push(request),
  getLastNotificationResponse: () => mockDevice.lastResponse,
  clearLastNotificationResponse: () => (mockDevice.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    mockDevice.listeners.add(listener)
    return { remove: () => mockDevice.listeners.delete(listener) }
  },
}))

const DATA = { eventId: '6f1c1a52-3c0b-4f0e-9d55-0a8f4c7b2e11' }
const MESSAGE = { id: 'message-1', title: 'New event', body: 'Spring meet', data: DATA }

const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall

const tapNotification = (data) => {
  const response = { notification: { request: { content: { data } } } }
  mockDevice.lastResponse = response
  mockDevice.listeners.forEach((listener) => listener(response))
}

beforeEach(() => {
  mockDevice = { channelIds: [], requests: [], lastResponse: null, listeners: new Set() }
})

describe('permission', () => {
  it.each([true, false])('reports granted=%s', async (granted) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted })

    expect(await nativeNotificationGateway.hasPermission()).toBe(granted)
  })

  it('can be granted on a first launch, although Android prompts only once a channel exists', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: Platform.OS === 'ios' || mockDevice.channelIds.length > 0,
    }))

    expect(await nativeNotificationGateway.requestPermission()).toBe(true)
  })

  it('reports a refused request', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false })

    expect(await nativeNotificationGateway.requestPermission()).toBe(false)
  })
})

describe('showNotification', () => {
  it("shows the message under the message's id", async () => {
    await nativeNotificationGateway.showNotification(MESSAGE)

    expect(mockDevice.requests).toMatchObject([
      { identifier: 'message-1', content: { title: 'New event', body: 'Spring meet', data: DATA } },
    ])
  })

  it("uses the platform's immediate trigger", async () => {
    await nativeNotificationGateway.showNotification(MESSAGE)

    const expectedTriggers = { ios: null, android: { channelId: mockDevice.channelIds[0] } }
    expect(mockDevice.requests[0].trigger).toEqual(expectedTriggers[Platform.OS])
  })

  it('is visible while the app is in the foreground', async () => {
    expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true })
  })
})

describe('onNotificationTap', () => {
  let listener
  beforeEach(() => {
    listener = jest.fn()
  })

  it('reports a tap while the app is running', () => {
    nativeNotificationGateway.onNotificationTap(listener)

    tapNotification(DATA)

    expect(listener.mock.calls).toEqual([[DATA]])
  })

  it('reports the tap that launched the app', () => {
    tapNotification(DATA)

    nativeNotificationGateway.onNotificationTap(listener)

    expect(listener.mock.calls).toEqual([[DATA]])
  })

  it('does not repeat a tap for a later subscriber', () => {
    tapNotification(DATA)
    nativeNotificationGateway.onNotificationTap(jest.fn())

    nativeNotificationGateway.onNotificationTap(listener)

    expect(listener).not.toHaveBeenCalled()
  })

  it('ignores data that names no car or event', () => {
    nativeNotificationGateway.onNotificationTap(listener)

    tapNotification({ eventId: 'not-a-uuid' })

    expect(listener).not.toHaveBeenCalled()
  })

  it('reports nothing after unsubscribing', () => {
    const unsubscribe = nativeNotificationGateway.onNotificationTap(listener)

    unsubscribe()
    tapNotification(DATA)

    expect(listener).not.toHaveBeenCalled()
  })
})
