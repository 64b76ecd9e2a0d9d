import type { AppContext } from '../context'
import * as accountService from '../services/accountService'
import * as announcementService from '../services/announcementService'
import * as articleSyncService from '../services/articleSyncService'
import * as listingExpiryService from '../services/listingExpiryService'
import * as reportService from '../services/reportService'
import * as uploadService from '../services/uploadService'
import { deleteExpiredRows } from './deleteExpiredRows'
import { deletePhotoFiles } from './deletePhotoFiles'

interface JobDefinition {
  /** A cron pattern in UTC. A job without one runs only when enqueued. */
  schedule?: string
  runJob: (context: AppContext, payload: unknown) => Promise<void>
}

/**
 * Every job by name. Each is idempotent. Those that code also enqueues have a schedule too,
 * because the queue keeps a killed server's jobs locked for four hours.
 */
export const JOB_DEFINITIONS: Record<string, JobDefinition> = {
  notifyNewEvents: { schedule: '* * * * *', runJob: announcementService.notifyNewEvents },
  notifyNewListings: { schedule: '* * * * *', runJob: announcementService.notifyNewListings },
  mailNewReports: { schedule: '*/10 * * * *', runJob: reportService.mailNewReports },
  syncArticles: { schedule: '5 * * * *', runJob: articleSyncService.syncArticles },
  expireListings: { schedule: '15 * * * *', runJob: listingExpiryService.expireListings },
  mailExpiryReminders: { schedule: '20 * * * *', runJob: listingExpiryService.mailExpiryReminders },
  deleteUnattachedUploads: { schedule: '35 * * * *', runJob: uploadService.deleteUnattachedUploads },
  deleteExpiredRows: { schedule: '45 * * * *', runJob: deleteExpiredRows },
  purgeDeletedAccounts: { schedule: '50 3 * * *', runJob: accountService.purgeDeletedAccounts },
  deletePhotoFiles: { runJob: deletePhotoFiles },
}
