import type { PushData } from '@teledial/domain'
import type { NotificationGateway } from '@teledial/mobile/gateways/notificationGateway'
import Toast from 'react-native-toast-message'

const tapListeners = new Set<(data: PushData) => void>()

/** Shows each notification as a toast that can be tapped. */
export const browserNotificationGateway: NotificationGateway = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  showNotification: async ({ title, body, data }) =>
    Toast.show({
      text1: `${title}\n${body}`,
      position: 'top',
      visibilityTime: 8000,
      onPress: () => tapListeners.forEach((listener) => listener(data)),
    }),
  onNotificationTap: (listener) => {
    tapListeners.add(listener)
    return () => tapListeners.delete(listener)
  },
}
