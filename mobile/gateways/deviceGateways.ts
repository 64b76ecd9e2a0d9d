import { nativeCalendarGateway } from './calendarGateway'
import NativeDatePicker from './NativeDatePicker'
import { nativeNotificationGateway } from './notificationGateway'
import { nativePasskeyGateway } from './passkeyGateway'
import { nativePhotoPicker } from './photoPicker'
import { nativeSharingGateway } from './sharingGateway'
import { secureTokenStorage } from './tokenStorage'
import type { DeviceGateways } from './types'

export const deviceGateways: DeviceGateways = {
  calendar: nativeCalendarGateway,
  notifications: nativeNotificationGateway,
  passkeys: nativePasskeyGateway,
  photoPicker: nativePhotoPicker,
  sharing: nativeSharingGateway,
  tokenStorage: secureTokenStorage,
  DatePicker: NativeDatePicker,
}
