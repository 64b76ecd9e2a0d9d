import { type PushData, pushDataSchema, type StoredPushMessage } from '@teledial/domain'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { translateText } from '../lang/i18n'

export interface NotificationGateway {
  hasPermission: () => Promise<boolean>
  requestPermission: () => Promise<boolean>
  showNotification: (message: StoredPushMessage) => Promise<void>
  /** Calls `listener` for each tapped notification, including one that launched the app. Returns the unsubscriber. */
  onNotificationTap: (listener: (data: PushData) => void) => () => void
}

const ANDROID_CHANNEL_ID = 'announcements'

// Without a handler, a notification raised while the app is in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

const ensureAndroidChannel = async (): Promise<void> => {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: translateText('notifications.channelName'),
      importance: Notifications.AndroidImportance.DEFAULT,
    })
  }
}

export const nativeNotificationGateway: NotificationGateway = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  requestPermission: async () => {
    // Android 13 shows no prompt until a channel exists.
    await ensureAndroidChannel()
    return (await Notifications.requestPermissionsAsync()).granted
  },

  showNotification: async ({ id, title, body, data }) => {
    await ensureAndroidChannel()
    await Notifications.scheduleNotificationAsync({
      // A message delivered again, after a lost acknowledgement, replaces its first notification.
      identifier: id,
      content: { title, body, data },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
    })
  },

  onNotificationTap: (listener) => {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      const { data } = pushDataSchema.safeParse(response?.notification.request.content.data)
      if (data) {
        Notifications.clearLastNotificationResponse()
        listener(data)
      }
    }
    handleResponse(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    return () => subscription.remove()
  },
}
