import compression from 'compression'
import express, { type Express } from 'express'
import helmet from 'helmet'
import { COMPRESSION_OPTIONS } from './config/compression.config'
import type { AppContext } from './context'
import { handleError, rejectUnknownRoute } from './middlewares/handleError'
import { logRequest } from './middlewares/logRequest'
import advertRoutes from './routes/advertRoutes'
import articleRoutes from './routes/articleRoutes'
import associationRoutes from './routes/associationRoutes'
import authRoutes from './routes/authRoutes'
import blockRoutes from './routes/blockRoutes'
import catalogueRoutes from './routes/catalogueRoutes'
import eventRoutes from './routes/eventRoutes'
import galleryRoutes from './routes/galleryRoutes'
import garageRoutes from './routes/garageRoutes'
import healthRoutes from './routes/healthRoutes'
import listingRoutes from './routes/listingRoutes'
import mediaRoutes from './routes/mediaRoutes'
import moderationRoutes from './routes/moderationRoutes'
import pageRoutes from './routes/pageRoutes'
import passkeyRoutes from './routes/passkeyRoutes'
import photoRoutes from './routes/photoRoutes'
import profileRoutes from './routes/profileRoutes'
import pushRoutes from './routes/pushRoutes'
import serviceRecordRoutes from './routes/serviceRecordRoutes'

const API_ROUTERS = [
  galleryRoutes,
  catalogueRoutes,
  articleRoutes,
  eventRoutes,
  advertRoutes,
  healthRoutes,
  authRoutes,
  passkeyRoutes,
  profileRoutes,
  garageRoutes,
  serviceRecordRoutes,
  photoRoutes,
  listingRoutes,
  pushRoutes,
  blockRoutes,
  moderationRoutes,
]

/** Creates the Express application, with `context` available to every handler. */
export const createApp = (context: AppContext): Express => {
  const app = express()
  app.locals.context = context
  app.set('trust proxy', context.config.TRUST_PROXY_HOPS)

  app.use(logRequest)
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'same-site' } }))
  app.use(compression(COMPRESSION_OPTIONS))

  app.use('/api', express.json({ limit: '100kb' }), API_ROUTERS)
  app.use(mediaRoutes, pageRoutes, associationRoutes)

  app.use(rejectUnknownRoute)
  app.use(handleError)
  return app
}
