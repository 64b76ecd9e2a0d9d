import { useEffect } from 'react'
import { useGateways } from '../context/GatewayContext'
import * as PushService from '../services/PushService'
import { useIsOffline } from '../stores/connectionStore'
import { ignoreError } from '../utils/errors'
import { useProfile } from './useProfile'

/** While either notification toggle is on, registers this device and shows each message that arrives. */
export const usePushDelivery = (): void => {
  const { push, notifications } = useGateways()
  const profile = useProfile()
  const isOffline = useIsOffline()
  const isOptedIn = Boolean(profile?.notifyEvents || profile?.notifyListings)

  useEffect(() => {
    if (isOptedIn && !isOffline) {
      // A failed registration is repeated at the next launch or reconnection.
      push.register().then(PushService.registerPushToken).catch(ignoreError)
    }
  }, [isOptedIn, isOffline, push])

  useEffect(() => {
    if (isOptedIn) {
      return push.onMessage(notifications.showNotification)
    }
    push.unregister().catch(ignoreError)
  }, [isOptedIn, push, notifications])
}
