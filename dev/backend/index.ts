import { once } from 'node:events'
import path from 'node:path'
import { describeError } from '@teledial/backend/src/utils/errors'
import { createLogger } from '@teledial/backend/src/utils/logger'
import { startFakeClubSite } from './clubSite'
import { DEV_DATABASE_URL, ensureDevDatabase } from './databases'
import { startDevServer } from './devServer'
import { startExpo } from './expoProcess'
import { seedSampleData } from './sampleData'
import { startSmtpServer } from './smtpServer'
import { TEST_ACCOUNTS } from './testAccounts'

const { DEV_HOST, DEV_PORT = '4928', DEV_MEDIA_DIRECTORY = path.join(__dirname, '../.data/media') } = process.env

const API_PORT = Number(DEV_PORT)
const CLUB_SITE_PORT = API_PORT + 1
const EXPO_PORT = API_PORT + 2

// Only an explicit DEV_HOST exposes the development servers to the network.
const LISTEN_ADDRESS = DEV_HOST ? '0.0.0.0' : '127.0.0.1'

const buildUrl = (port: number): string => `http://${DEV_HOST || 'localhost'}:${port}`

const printInstructions = (): void => {
  console.log(`
Teledial is running. Ctrl-C stops it.

  App preview  ${buildUrl(EXPO_PORT)}
  API          ${buildUrl(API_PORT)}/api/health

Sign in with any address, or with a test login. The code is printed here.
`)
  for (const { email, role } of TEST_ACCOUNTS) {
    console.log(`  ${email} (${role})`)
  }
  console.log()
}

const runDevEnvironment = async (): Promise<void> => {
  await ensureDevDatabase()
  const smtpServer = await startSmtpServer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`))
  const clubSite = await startFakeClubSite({
    host: LISTEN_ADDRESS,
    port: CLUB_SITE_PORT,
    publicUrl: buildUrl(CLUB_SITE_PORT),
  })
  const server = await startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    publicUrl: buildUrl(API_PORT),
    smtpUrl: smtpServer.url,
    mediaDirectory: DEV_MEDIA_DIRECTORY,
    listenAddress: LISTEN_ADDRESS,
    previewOrigin: buildUrl(EXPO_PORT),
    clubSite,
    logger: createLogger('warn'),
  })
  await seedSampleData(server.context)
  printInstructions()

  const expo = startExpo({ port: EXPO_PORT, apiUrl: buildUrl(API_PORT), lanHost: DEV_HOST })
  process.on('SIGINT', () => expo.kill())
  process.on('SIGTERM', () => expo.kill())
  const [exitCode] = await once(expo, 'exit')

  await server.stop()
  await Promise.all([clubSite.stop(), smtpServer.stop()])
  process.exitCode = exitCode ?? 0
}

runDevEnvironment().catch((error: unknown) => {
  console.error(describeError(error))
  process.exit(1)
})
