import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { buildLocalEnvironment } from '@teledial/dev-backend/environment'
import supertest from 'supertest'
import { createApp } from '../../src/app'
import { createContext } from '../../src/context'
import { context } from '../support/testServer'
import { waitUntil } from '../support/waitUntil'
import { registerCleanup } from './cleanup'

// Each server here lasts for one test, and by default shares the test file's database, media directory and SMTP server.

/** Starts a second app in this process, with its own pool and no job runner. */
export const startSecondApp = async (configOverrides, gatewayOverrides = {}) => {
  const appContext = {
    ...createContext({ ...context.config, ...configOverrides }, context.logger),
    ...gatewayOverrides,
  }
  const pool = appContext.db.$client
  registerCleanup(() => pool.end())
  const httpServer = createApp(appContext).listen(0, '127.0.0.1')
  registerCleanup(() => httpServer.close())
  await once(httpServer, 'listening')
  return { api: supertest(httpServer), pool }
}

/** Runs the production entry point in a child process, and waits until it listens. */
export const startServerProcess = async (environmentOverrides = {}) => {
  const { DATABASE_URL, PUBLIC_URL, SMTP_URL, MEDIA_DIRECTORY } = context.config
  const environment = buildLocalEnvironment({
    databaseUrl: DATABASE_URL,
    publicUrl: PUBLIC_URL,
    smtpUrl: SMTP_URL,
    mediaDirectory: MEDIA_DIRECTORY,
  })
  const child = spawn(process.execPath, ['--require', require.resolve('tsx/cjs'), require.resolve('../../src')], {
    cwd: __dirname,
    env: { ...environment, PORT: '0', ...environmentOverrides },
  })
  let output = ''
  child.stdout.on('data', (chunk) => (output += chunk))
  child.stderr.on('data', (chunk) => (output += chunk))

  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode)
  const stopWithSignal = (signal) => {
    child.kill(signal)
    return exitCodePromise
  }
  registerCleanup(() => stopWithSignal('SIGKILL'))

  const waitForOutput = (pattern) =>
    waitUntil(() => {
      if (child.exitCode !== null) {
        throw new Error(`Server exited: exitCode=${child.exitCode}, output=${output}`)
      }
      return output.match(pattern)
    })
  const [, port] = await waitForOutput(/Server listening: .*port=(\d+)/)
  const url = `http://127.0.0.1:${port}`
  return { url, api: supertest(url), stopWithSignal, waitForOutput, getOutput: () => output }
}
