import type { PublicProfile } from '@teledial/domain'
import { and, desc, eq, isNull } from 'drizzle-orm'
import type { AppContext } from '../context'
import { blocks } from '../models/Block'
import { profiles } from '../models/Profile'
import { HttpError, requireFirstRow } from '../utils/HttpError'
import * as profileService from './profileService'

/** Lists the members that `blockerId` has blocked, most recent first. */
export const listBlockedMembers = ({ db }: AppContext, blockerId: string): Promise<PublicProfile[]> =>
  db
    .select(profileService.PUBLIC_PROFILE_COLUMNS)
    .from(blocks)
    .innerJoin(profiles, eq(profiles.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), isNull(profiles.deletedAt)))
    .orderBy(desc(blocks.createdAt))

/** Hides the cars of `blockedId` from `blockerId`. Idempotent. */
export const blockMember = async ({ db }: AppContext, blockerId: string, blockedId: string): Promise<void> => {
  if (blockerId === blockedId) {
    throw new HttpError(409, 'SELF_BLOCK')
  }
  requireFirstRow(await db.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, blockedId)))
  await db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing()
}

/** Removes a block. Idempotent. */
export const unblockMember = async ({ db }: AppContext, blockerId: string, blockedId: string): Promise<void> => {
  await db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
}
