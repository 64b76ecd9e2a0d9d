import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import { blocks } from '../models/Block'
import { cars } from '../models/Car'
import { profiles } from '../models/Profile'

/** The condition under which people other than its owner can see a row of `cars`. */
export const isCarVisible = sql`(
  ${cars.isPublic} and not ${cars.hidden} and not exists (
    select from ${profiles} owner
    where owner.id = ${cars.ownerId} and (owner.deleted_at is not null or owner.suspended_at is not null)
  )
)`

/** Builds the condition that `viewerId` has not blocked the owner of a row of `cars`. */
export const isOwnerNotBlockedBy = (viewerId: SQLWrapper | string): SQL => sql`not exists (
  select from ${blocks} where ${blocks.blockerId} = ${viewerId} and ${blocks.blockedId} = ${cars.ownerId}
)`
