import { createApp } from '@teledial/backend/src/app'
import { parseConfig } from '@teledial/backend/src/config/env.config'
import { type AppContext, createContext } from '@teledial/backend/src/context'
import { type RunningServer, startServer } from '@teledial/backend/src/server'
import cors from 'cors'
import express from 'express'
import type { FakeClubSite } from './clubSite'
import { buildLocalEnvironment, type LocalAddresses } from './environment'
import { createFakePushGateway } from './fakePushGateway'

interface DevServerOptions extends LocalAddresses {
  listenAddress: string
  /** The browser preview's origin, which may call the API and use its passkeys. */
  previewOrigin: string
  clubSite: FakeClubSite
  logger: AppContext['logger']
}

/** Starts the production server with the fake push gateway, its route, and CORS for the browser preview. */
export const startDevServer = async (options: DevServerOptions): Promise<RunningServer & { context: AppContext }> => {
  const config = parseConfig({
    ...buildLocalEnvironment(options),
    HOST: options.listenAddress,
    PORT: new URL(options.publicUrl).port,
    CLUB_SITE_TYPE: 'joomla',
    CLUB_SITE_URL: options.clubSite.url,
    CLUB_SITE_TOKEN: options.clubSite.token,
  })
  const pushGateway = createFakePushGateway()
  const context = { ...createContext(config, options.logger), pushGateway, passkeyOrigins: [options.previewOrigin] }
  const app = express().use(cors({ origin: options.previewOrigin }), pushGateway.router, createApp(context))

  return { ...(await startServer(context, app)), context }
}
