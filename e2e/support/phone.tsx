import { randomUUID } from 'node:crypto'
import { EventEmitter } from 'node:events'
import NetInfo from '@react-native-community/netinfo'
import type { DeviceGateways } from '@teledial/mobile/gateways/types'
import { act } from '@testing-library/react-native'
import { AppState, TextInput } from 'react-native'
import { createLocalPhoto } from './factories'

/** The state of the phone, which outlives a launch of the app. Each test starts with a new one. */
export let phone

const addPhoneListener = (eventName, listener) => {
  const { events } = phone
  events.on(eventName, listener)
  return () => void events.off(eventName, listener)
}

const FakeDatePicker = ({ date, onChange }) => (
  <TextInput aria-label="Date picker" value={date} onChangeText={onChange} />
)

const createDeviceGateways = (): DeviceGateways => ({
  calendar: { addEvent: jest.fn(async () => ({ status: 'added', calendarEventId: randomUUID() })) },
  notifications: {
    hasPermission: async () => phone.allowsNotifications,
    requestPermission: jest.fn(async () => phone.allowsNotifications),
    showNotification: async (message) => void phone.notifications.push(message),
    onNotificationTap: (listener) => {
      if (phone.launchNotification) {
        listener(phone.launchNotification.data)
      }
      return addPhoneListener('notificationTap', listener)
    },
  },
  // By default the user cancels each prompt.
  passkeys: {
    isSupported: () => true,
    createCredential: jest.fn(async () => null),
    getCredential: jest.fn(async () => null),
  },
  photoPicker: { pickPhotos: jest.fn(async () => ({ photos: [createLocalPhoto()] })) },
  sharing: { shareText: jest.fn(), shareJson: jest.fn(), sharePdf: jest.fn() },
  tokenStorage: {
    loadToken: async () => phone.sessionToken,
    saveToken: async (token) => {
      phone.sessionToken = token
    },
    deleteToken: async () => {
      phone.sessionToken = null
    },
  },
  DatePicker: FakeDatePicker,
})

/** Replaces the phone with one on which the app has just been installed. */
export const resetPhone = () => {
  phone = {
    events: new EventEmitter(),
    gateways: createDeviceGateways(),
    storage: new Map(),
    sessionToken: null,
    pushToken: randomUUID(),
    isConnected: true,
    allowsNotifications: true,
    notifications: [],
    launchNotification: null,
  }
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: addPhoneListener(`appState:${type}`, listener),
  }))
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: phone.isConnected })
    return addPhoneListener('connection', listener)
  })
}

/** Makes NetInfo report `isConnected`, without affecting requests. */
export const reportConnection = (isConnected) => {
  phone.isConnected = isConnected
  act(() => phone.events.emit('connection', { isConnected }))
}

/** Moves the app to the background and back to the foreground. */
export const resumeApp = () => {
  act(() => phone.events.emit('appState:change', 'background'))
  act(() => phone.events.emit('appState:change', 'active'))
}

export const tapNotification = ({ data }) => act(() => phone.events.emit('notificationTap', data))

/** Returns every AsyncStorage key and value as one string. */
export const dumpStorage = () => [...phone.storage].flat().join('\n')
