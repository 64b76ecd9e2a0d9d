import type { PushMessage } from '@teledial/domain'
import { sql } from 'drizzle-orm'
import { pushMessages } from '../models/PushMessage'
import { pushTokens } from '../models/PushToken'
import type { Database } from '../utils/database'

export interface PushGateway {
  /** Delivers `message` to each of `tokens`. Repeating a call for the same event or listing delivers nothing more. */
  sendMessage: (tokens: string[], message: PushMessage) => Promise<void>
}

/** Creates the production gateway, which stores a message per token for the app to poll. */
export const createPollingPushGateway = (db: Database): PushGateway => ({
  sendMessage: async (tokens, { title, body, data }) => {
    const subjectId = 'eventId' in data ? data.eventId : data.listingId
    // FOR KEY SHARE skips a token that a concurrent sign-out deletes, instead of failing its foreign key.
    await db.execute(sql`
      insert into ${pushMessages} (push_token_id, subject_id, title, body, data)
      select id, ${subjectId}, ${title}, ${body}, ${JSON.stringify(data)}
      from ${pushTokens}
      where token = any(${sql.param(tokens)})
      for key share
      on conflict do nothing`)
  },
})
