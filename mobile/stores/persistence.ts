import AsyncStorage from '@react-native-async-storage/async-storage'
import { createJSONStorage, type PersistOptions, type StateStorage } from 'zustand/middleware'
import { translateText } from '../lang/i18n'
import { showErrorToast } from '../utils/toasts'

// These stores hold the only copy of the user's data, so a failed write is shown.
const deviceStorage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(() => showErrorToast(translateText('errors.deviceStorage'))),
  removeItem: (key) => AsyncStorage.removeItem(key),
}

/** Builds the options for a store that is kept under the key `name` and that `useStoredState` loads at launch. */
export const buildPersistOptions = <State>(name: string): PersistOptions<State> => ({
  name,
  version: 1,
  storage: createJSONStorage(() => deviceStorage),
  skipHydration: true,
})
