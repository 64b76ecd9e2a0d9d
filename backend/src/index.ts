import dotenv from 'dotenv'
import { parseConfig } from './config/env.config'
import { createContext } from './context'
import { startServer } from './server'
import { describeError } from './utils/errors'

const runProductionServer = async (): Promise<void> => {
  dotenv.config({ quiet: true })
  const server = await startServer(createContext(parseConfig(process.env)))
  // Exiting explicitly ends any job that outlasts the shutdown timeout.
  const stopProcess = (): Promise<void> => server.stop().then(() => process.exit())
  process.once('SIGINT', stopProcess)
  process.once('SIGTERM', stopProcess)
}

runProductionServer().catch((error: unknown) => {
  console.error(`Start-up failed: ${describeError(error)}`)
  process.exit(1)
})
