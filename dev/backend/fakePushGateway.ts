import { randomUUID } from 'node:crypto'
import type { PushGateway } from '@teledial/backend/src/gateways/pushGateway'
import type { StoredPushMessage } from '@teledial/domain'
import { Router } from 'express'

interface FakePushGateway extends PushGateway {
  /** Serves `POST /dev/push/:token`, which removes and returns that token's messages. */
  router: Router
}

/** Creates a gateway that keeps messages in memory until the app's fake gateway collects them. */
export const createFakePushGateway = (): FakePushGateway => {
  const messagesByToken = new Map<string, StoredPushMessage[]>()

  return {
    sendMessage: async (tokens, message) => {
      for (const token of tokens) {
        messagesByToken.set(token, [...(messagesByToken.get(token) ?? []), { ...message, id: randomUUID() }])
      }
    },
    router: Router().post('/dev/push/:token', ({ params: { token } }, res) => {
      res.json({ items: messagesByToken.get(token) ?? [] })
      messagesByToken.delete(token)
    }),
  }
}
