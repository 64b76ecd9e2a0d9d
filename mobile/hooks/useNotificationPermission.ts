import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useGateways } from '../context/GatewayContext'
import { ignoreError } from '../utils/errors'

interface NotificationPermission {
  isGranted: boolean
  requestPermission: () => Promise<boolean>
}

/** Tracks notification permission, checking again whenever the user returns from Settings. */
export const useNotificationPermission = (): NotificationPermission => {
  const { notifications } = useGateways()
  const [isGranted, setIsGranted] = useState(true)

  useEffect(() => {
    const checkPermission = (): void => {
      notifications.hasPermission().then(setIsGranted, ignoreError)
    }
    checkPermission()
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && checkPermission())
    return () => subscription.remove()
  }, [notifications])

  const requestPermission = async (): Promise<boolean> => {
    const wasGranted = await notifications.requestPermission()
    setIsGranted(wasGranted)
    return wasGranted
  }

  return { isGranted, requestPermission }
}
