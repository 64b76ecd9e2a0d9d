import AsyncStorage from '@react-native-async-storage/async-storage'
import * as BackgroundTask from 'expo-background-task'
import { randomUUID } from 'expo-crypto'
import * as Notifications from 'expo-notifications'
import * as TaskManager from 'expo-task-manager'
import { AppState, Platform } from 'react-native'
import { nativeNotificationGateway } from '../../gateways/notificationGateway'
import { pollingPushGateway } from '../../gateways/pushGateway'
import { secureTokenStorage } from '../../gateways/tokenStorage'
import * as PushService from '../../services/PushService'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}))
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }))
jest.mock('expo-notifications', () => ({ getDevicePushTokenAsync: jest.fn() }))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('../../gateways/notificationGateway', () => ({
  nativeNotificationGateway: { hasPermission: jest.fn(), showNotification: jest.fn() },
}))
jest.mock('../../gateways/tokenStorage', () => ({ secureTokenStorage: { loadToken: jest.fn() } }))
jest.mock('../../services/PushService', () => ({ fetchPendingMessages: jest.fn(), acknowledgeMessage: jest.fn() }))

const MESSAGE = { id: 'message-1', title: 'New event', body: 'Spring meet', data: { eventId: 'event-1' } }

const [taskName, runBackgroundTask] = TaskManager.defineTask.mock.lastCall
const { hasPermission, showNotification } = nativeNotificationGateway
let pendingMessages

const flushPromises = () => jest.advanceTimersByTimeAsync(0)

beforeEach(async () => {
  jest.clearAllMocks()
  jest.useFakeTimers()
  await AsyncStorage.clear()
  pendingMessages = [MESSAGE]
  PushService.fetchPendingMessages.mockImplementation(async () => pendingMessages)
  PushService.acknowledgeMessage.mockImplementation(async (_sessionToken, messageId) => {
    pendingMessages = pendingMessages.filter(({ id }) => id !== messageId)
  })
  secureTokenStorage.loadToken.mockResolvedValue('session-token')
  hasPermission.mockResolvedValue(true)
  randomUUID.mockReturnValue('random-token')
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'apns-token' })
})

afterEach(() => jest.useRealTimers())

describe('register', () => {
  it('returns the device token on iOS and a random token on Android', async () => {
    expect(await pollingPushGateway.register()).toBe(Platform.select({ ios: 'apns-token', android: 'random-token' }))
  })

  it('returns a random token when APNs refuses', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('no valid aps-environment entitlement'))

    expect(await pollingPushGateway.register()).toBe('random-token')
  })

  it('returns a random token when APNs gives no answer for five seconds', async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}))

    const registration = pollingPushGateway.register()
    await jest.advanceTimersByTimeAsync(5000)

    expect(await registration).toBe('random-token')
  })

  it('keeps the first token', async () => {
    const firstToken = await pollingPushGateway.register()
    randomUUID.mockReturnValue('second-random-token')
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'second-apns-token' })

    expect(await pollingPushGateway.register()).toBe(firstToken)
  })
})

describe('background task', () => {
  it('is scheduled every 15 minutes by register', async () => {
    await pollingPushGateway.register()

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 })
  })

  it('is cancelled by unregister', async () => {
    await pollingPushGateway.unregister()

    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName)
  })

  it('shows and acknowledges a pending message', async () => {
    await runBackgroundTask()

    expect(showNotification).toHaveBeenCalledWith(MESSAGE)
    expect(PushService.acknowledgeMessage).toHaveBeenCalledWith('session-token', MESSAGE.id)
  })

  it('reports a failed request to the OS', async () => {
    PushService.fetchPendingMessages.mockRejectedValueOnce(new Error('Network Error'))

    expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed)
  })

  it('sends no request while signed out', async () => {
    secureTokenStorage.loadToken.mockResolvedValue(null)

    await runBackgroundTask()

    expect(PushService.fetchPendingMessages).not.toHaveBeenCalled()
  })

  it('leaves a message pending while notification permission is missing', async () => {
    hasPermission.mockResolvedValue(false)

    await runBackgroundTask()

    expect(pendingMessages).toEqual([MESSAGE])
  })

  it('leaves a message pending when it cannot be shown', async () => {
    showNotification.mockRejectedValueOnce(new Error('Failed to schedule the notification'))

    await runBackgroundTask()

    expect(pendingMessages).toEqual([MESSAGE])
  })
})

describe('onMessage', () => {
  /** Subscribes, and adds MESSAGE to the backend only after the first poll. */
  const subscribeBeforeMessage = async () => {
    pendingMessages = []
    const unsubscribe = pollingPushGateway.onMessage(showNotification)
    await flushPromises()
    pendingMessages = [MESSAGE]
    return unsubscribe
  }

  it('polls at once', async () => {
    pollingPushGateway.onMessage(showNotification)
    await flushPromises()

    expect(showNotification).toHaveBeenCalledWith(MESSAGE)
  })

  it('polls again after a minute', async () => {
    await subscribeBeforeMessage()

    await jest.advanceTimersByTimeAsync(60_000)

    expect(showNotification).toHaveBeenCalledWith(MESSAGE)
  })

  it('polls when the app returns to the foreground', async () => {
    await subscribeBeforeMessage()

    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall
    handleAppStateChange('active')
    await flushPromises()

    expect(showNotification).toHaveBeenCalledWith(MESSAGE)
  })

  it('stops polling after unsubscribing', async () => {
    const unsubscribe = await subscribeBeforeMessage()

    unsubscribe()
    await jest.advanceTimersByTimeAsync(60_000)

    expect(showNotification).not.toHaveBeenCalled()
  })

  it('delivers a message once when the background task polls at the same time', async () => {
    pollingPushGateway.onMessage(showNotification)
    await runBackgroundTask()
    await flushPromises()

    expect(showNotification).toHaveBeenCalledTimes(1)
  })
})
