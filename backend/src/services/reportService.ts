import { formatCarTitle, type ReportInput } from '@teledial/domain'
import { and, eq, isNull } from 'drizzle-orm'
import type { AppContext } from '../context'
import { translateText } from '../lang/i18n'
import { cars } from '../models/Car'
import { models } from '../models/Model'
import { profiles } from '../models/Profile'
import { reports } from '../models/Report'
import { runTransaction } from '../utils/database'
import { deliverOnce } from '../utils/deliverOnce'
import { HttpError } from '../utils/HttpError'
import { enqueueJob } from '../utils/jobQueue'
import { lockCar } from './carQueries'
import { isCarVisible } from './carVisibility'
import * as profileService from './profileService'
import * as rateLimitService from './rateLimitService'

/** Stores a member's only report about a visible car and enqueues its e-mail to the club. */
export const reportCar = async (
  context: AppContext,
  reporterId: string,
  carId: string,
  { reason }: ReportInput,
): Promise<void> => {
  await rateLimitService.consumePoint(context, 'REPORT_LIMIT', reporterId)
  await runTransaction(context.db, async (tx) => {
    const car = await lockCar(tx, and(eq(cars.id, carId), isCarVisible))
    if (car.ownerId === reporterId) {
      throw new HttpError(409, 'OWN_CAR_REPORT')
    }
    const { rowCount } = await tx
      .insert(reports)
      .values({ carId, carOwnerId: car.ownerId, reporterId, reason })
      .onConflictDoNothing()
    if (rowCount === 0) {
      throw new HttpError(409, 'ALREADY_REPORTED')
    }
    await enqueueJob(tx, 'mailNewReports')
  })
}

/** Mails each report that has not been mailed to SUPPORT_EMAIL. */
export const mailNewReports = async (context: AppContext): Promise<void> => {
  const newReports = await context.db
    .select({ report: reports, owner: profileService.PUBLIC_PROFILE_COLUMNS, year: cars.year, modelName: models.name })
    .from(reports)
    .innerJoin(profiles, eq(profiles.id, reports.carOwnerId))
    .leftJoin(cars, eq(cars.id, reports.carId))
    .leftJoin(models, eq(models.id, cars.modelId))
    .where(isNull(reports.mailedAt))

  for (const { report, owner, year, modelName } of newReports) {
    const text = translateText('mail.reportBody', {
      reportId: report.id,
      carTitle: year && modelName ? formatCarTitle({ year, modelName }) : translateText('mail.deletedCar'),
      carId: report.carId ?? translateText('mail.deletedCar'),
      ownerId: owner.id,
      ownerName: owner.displayName,
      reason: report.reason,
    })
    await deliverOnce(context, { deliveredAtColumn: reports.mailedAt, rowId: report.id }, () =>
      context.mailGateway.sendMail({
        to: context.config.SUPPORT_EMAIL,
        subject: translateText('mail.reportSubject'),
        text,
      }),
    )
  }
}
