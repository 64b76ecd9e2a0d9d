import type { DeviceGateways } from '@teledial/mobile/gateways/types'
import { randomUUID } from 'expo-crypto'
import BrowserDatePicker from './BrowserDatePicker'
import { browserNotificationGateway } from './notificationGateway'
import { browserPasskeyGateway } from './passkeyGateway'
import { browserPhotoPicker } from './photoPicker'
import { browserSharingGateway } from './sharingGateway'

const TOKEN_KEY = 'sessionToken'

/** Stand-ins for the phone's features in the browser preview. */
export const browserGateways: DeviceGateways = {
  calendar: {
    // The browser has no calendar, so a prompt stands in for the permission and nothing is written.
    addEvent: async () =>
      window.confirm('Allow calendar access?')
        ? { status: 'added', calendarEventId: randomUUID() }
        : { status: 'denied' },
  },
  tokenStorage: {
    loadToken: async () => localStorage.getItem(TOKEN_KEY),
    saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  notifications: browserNotificationGateway,
  passkeys: browserPasskeyGateway,
  photoPicker: browserPhotoPicker,
  sharing: browserSharingGateway,
  DatePicker: BrowserDatePicker,
}
