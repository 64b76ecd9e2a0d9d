import type { Advert } from '@teledial/domain'
import { and, gt, isNull, lte, or } from 'drizzle-orm'
import type { AppContext } from '../context'
import { adverts } from '../models/Advert'
import { getPreparedQuery } from '../utils/preparedQueries'
import { NOW } from '../utils/sqlTime'

/** Lists the adverts whose campaign is running now. */
export const listCurrentAdverts = ({ db }: AppContext): Promise<Advert[]> =>
  getPreparedQuery(db, 'listCurrentAdverts', () =>
    db
      .select({
        id: adverts.id,
        sponsorName: adverts.sponsorName,
        headline: adverts.headline,
        linkUrl: adverts.linkUrl,
      })
      .from(adverts)
      .where(and(lte(adverts.startsAt, NOW), or(isNull(adverts.endsAt), gt(adverts.endsAt, NOW))))
      .orderBy(adverts.startsAt, adverts.id),
  ).execute()
