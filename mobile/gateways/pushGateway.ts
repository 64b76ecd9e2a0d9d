import AsyncStorage from '@react-native-async-storage/async-storage'
import type { StoredPushMessage } from '@teledial/domain'
import * as BackgroundTask from 'expo-background-task'
import { randomUUID } from 'expo-crypto'
import * as Notifications from 'expo-notifications'
import * as TaskManager from 'expo-task-manager'
import createLimiter from 'p-limit'
import { AppState, Platform } from 'react-native'
import * as PushService from '../services/PushService'
import { ignoreError } from '../utils/errors'
import { nativeNotificationGateway } from './notificationGateway'
import { secureTokenStorage } from './tokenStorage'

export type PushListener = (message: StoredPushMessage) => Promise<void>

export interface PushGateway {
  /** Starts delivery to this device and returns its push token. */
  register: () => Promise<string>
  unregister: () => Promise<void>
  /** Calls `listener` for each message that arrives while the app is open. Returns the unsubscriber. */
  onMessage: (listener: PushListener) => () => void
}

const BACKGROUND_TASK_NAME = 'pollPushMessages'
const BACKGROUND_INTERVAL_MINUTES = 15
const FOREGROUND_INTERVAL_MS = 60_000
const APNS_TIMEOUT_MS = 5000
const PUSH_TOKEN_KEY = 'pushToken'

// Overlapping polls would both fetch a message before either acknowledged it.
const runExclusively = createLimiter(1)

const deliverPendingMessages = (listener: PushListener): Promise<void> =>
  runExclusively(async () => {
    // The background task runs without React, so the session store may be empty.
    const sessionToken = await secureTokenStorage.loadToken()
    // Without permission the OS discards a notification, so the messages stay on the server until it is granted.
    if (!sessionToken || !(await nativeNotificationGateway.hasPermission())) {
      return
    }
    for (const message of await PushService.fetchPendingMessages(sessionToken)) {
      await listener(message)
      await PushService.acknowledgeMessage(sessionToken, message.id)
    }
  })

TaskManager.defineTask(BACKGROUND_TASK_NAME, () =>
  deliverPendingMessages(nativeNotificationGateway.showNotification).then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
)

/** Resolves to null when APNs refuses. The timeout is needed because iOS gives no answer while APNs is unreachable. */
const requestApnsToken = (): Promise<string | null> =>
  new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), APNS_TIMEOUT_MS)
    Notifications.getDevicePushTokenAsync()
      .finally(() => clearTimeout(timeout))
      .then(({ data }) => resolve(data))
      .catch(() => resolve(null))
  })

/** Polling works with any unique token. Android has no device token without Firebase. */
const createPushToken = async (): Promise<string> => {
  const deviceToken = Platform.OS === 'ios' ? await requestApnsToken() : null
  return deviceToken ?? randomUUID()
}

/** The first token is kept, because registering a different one deletes the messages that await this device. */
const getPushToken = async (): Promise<string> => {
  const token = (await AsyncStorage.getItem(PUSH_TOKEN_KEY)) ?? (await createPushToken())
  await AsyncStorage.setItem(PUSH_TOKEN_KEY, token)
  return token
}

/** The production gateway. There is no push vendor, so it polls our own backend. */
export const pollingPushGateway: PushGateway = {
  register: async () => {
    await BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES })
    return getPushToken()
  },

  unregister: () => BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME),

  onMessage: (listener) => {
    const pollMessages = (): void => {
      // An undelivered message stays on the server for the next poll.
      deliverPendingMessages(listener).catch(ignoreError)
    }
    pollMessages()
    const interval = setInterval(pollMessages, FOREGROUND_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && pollMessages())
    return () => {
      clearInterval(interval)
      subscription.remove()
    }
  },
}
