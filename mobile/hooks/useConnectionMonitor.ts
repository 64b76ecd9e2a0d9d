import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import * as HealthService from '../services/HealthService'
import { useConnectionStore, useIsOffline } from '../stores/connectionStore'

const PROBE_INTERVAL_MS = 5000

// NetInfo's own probe contacts Google. The app probes its own API instead, and only after a failure.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Tracks connectivity, and refetches stale queries when the connection or the app comes back. */
export const useConnectionMonitor = (): void => {
  const isOffline = useIsOffline()
  const shouldProbe = useConnectionStore((state) => state.hasNetwork && !state.isApiReachable)

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        // isConnected is null until NetInfo knows, which is not offline.
        useConnectionStore.setState({ hasNetwork: isConnected !== false })
        if (isConnected && !useConnectionStore.getState().isApiReachable) {
          void HealthService.probeApi()
        }
      }),
    [],
  )

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active')
      // iOS sends no connectivity events to a suspended app.
      void NetInfo.refresh()
    })
    return () => subscription.remove()
  }, [])

  useEffect(() => {
    if (shouldProbe) {
      const interval = setInterval(HealthService.probeApi, PROBE_INTERVAL_MS)
      return () => clearInterval(interval)
    }
  }, [shouldProbe])

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline])
}
