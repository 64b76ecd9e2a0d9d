import * as SplashScreen from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import type { TokenStorage } from '../gateways/tokenStorage'
import { persistQueries, restoreQueries } from '../services/cache/queryPersistence'
import { persistSession, restoreSession } from '../services/sessionLifecycle'
import { useCalendarStore } from '../stores/calendarStore'
import { useViewingStore } from '../stores/viewingStore'

void SplashScreen.preventAutoHideAsync()

const restoreState = async (tokenStorage: TokenStorage): Promise<void> => {
  await Promise.all([restoreQueries(), useViewingStore.persist.rehydrate(), useCalendarStore.persist.rehydrate()])
  await restoreSession(tokenStorage)
}

/** Loads the device's state behind the splash screen and keeps it stored; returns whether it has loaded. */
export const useStoredState = (tokenStorage: TokenStorage): boolean => {
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => {
    void restoreState(tokenStorage).finally(() => setIsRestored(true))
    return persistQueries()
  }, [tokenStorage])

  useEffect(() => {
    if (isRestored) {
      SplashScreen.hide()
      return persistSession(tokenStorage)
    }
  }, [isRestored, tokenStorage])

  return isRestored
}
