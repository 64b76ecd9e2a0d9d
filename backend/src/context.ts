import type { Logger } from 'winston'
import type { Config } from './config/env.config'
import { type ArticleSource, createArticleSource } from './gateways/articleSource'
import { createSmtpMailGateway, type MailGateway } from './gateways/mailGateway'
import { createDiskPhotoStorage, type PhotoStorage } from './gateways/photoStorage'
import { createPollingPushGateway, type PushGateway } from './gateways/pushGateway'
import { connectDatabase, type Database } from './utils/database'
import { createLogger } from './utils/logger'
import { listPasskeyOrigins } from './utils/passkeyOrigins'

/** The dependencies that controllers and jobs pass to services. */
export interface AppContext {
  config: Config
  logger: Logger
  db: Database
  /** Null when no club site is configured. */
  articleSource: ArticleSource | null
  mailGateway: MailGateway
  photoStorage: PhotoStorage
  pushGateway: PushGateway
  passkeyOrigins: string[]
}

/** Creates the database pool and the production gateways for `config`. */
export const createContext = (config: Config, logger: Logger = createLogger()): AppContext => {
  const db = connectDatabase(config.DATABASE_URL, logger)
  return {
    config,
    logger,
    db,
    articleSource: createArticleSource(config),
    mailGateway: createSmtpMailGateway(config.SMTP_URL, config.MAIL_FROM),
    photoStorage: createDiskPhotoStorage(config.MEDIA_DIRECTORY),
    pushGateway: createPollingPushGateway(db),
    passkeyOrigins: listPasskeyOrigins(config),
  }
}
