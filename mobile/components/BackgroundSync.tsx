import { useConnectionMonitor } from '../hooks/useConnectionMonitor'
import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch'
import { usePushDelivery } from '../hooks/usePushDelivery'

/** Runs the app-wide effects in a leaf component, so that their state changes re-render no screen. */
const BackgroundSync = (): null => {
  useConnectionMonitor()
  useOfflinePrefetch()
  usePushDelivery()
  return null
}

export default BackgroundSync
