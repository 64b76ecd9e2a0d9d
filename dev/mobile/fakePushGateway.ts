import type { ItemList, StoredPushMessage } from '@teledial/domain'
import { API_URL } from '@teledial/mobile/config/env.config'
import type { PushGateway, PushListener } from '@teledial/mobile/gateways/pushGateway'
import { ignoreError } from '@teledial/mobile/utils/errors'
import axios from 'axios'

const POLL_INTERVAL_MS = 1000

interface FakePushGateway extends PushGateway {
  /** Delivers `message` to the app as if the server had sent it. */
  emitMessage: PushListener
}

/** Creates a gateway that registers `token` and collects its messages from the backend's fake gateway. */
export const createFakePushGateway = (token: string): FakePushGateway => {
  const listeners = new Set<PushListener>()

  const emitMessage: PushListener = async (message) => {
    await Promise.all([...listeners].map((listener) => listener(message)))
  }

  const collectMessages = async (): Promise<void> => {
    const { data } = await axios.post<ItemList<StoredPushMessage>>(`${API_URL}/dev/push/${token}`)
    await Promise.all(data.items.map(emitMessage))
  }

  return {
    emitMessage,
    register: async () => token,
    unregister: async () => undefined,
    onMessage: (listener) => {
      listeners.add(listener)
      const interval = setInterval(() => collectMessages().catch(ignoreError), POLL_INTERVAL_MS)
      return () => {
        listeners.delete(listener)
        clearInterval(interval)
      }
    },
  }
}
