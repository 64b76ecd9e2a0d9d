import type { ComponentType } from 'react'
import type { CalendarGateway } from './calendarGateway'
import type { DatePickerProps } from './NativeDatePicker'
import type { NotificationGateway } from './notificationGateway'
import type { PasskeyGateway } from './passkeyGateway'
import type { PhotoPicker } from './photoPicker'
import type { PushGateway } from './pushGateway'
import type { SharingGateway } from './sharingGateway'
import type { TokenStorage } from './tokenStorage'

/** The banner at the foot of list screens. It renders nothing when there is no advert. */
export type AdBanner = ComponentType

/** The gateways to the phone's own features. */
export interface DeviceGateways {
  calendar: CalendarGateway
  notifications: NotificationGateway
  passkeys: PasskeyGateway
  photoPicker: PhotoPicker
  sharing: SharingGateway
  tokenStorage: TokenStorage
  DatePicker: ComponentType<DatePickerProps>
}

export interface Gateways extends DeviceGateways {
  push: PushGateway
  AdBanner: AdBanner
}
