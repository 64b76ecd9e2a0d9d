import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Writable } from 'node:stream'
import { createTemporaryDatabase } from '@teledial/dev-backend/databases'
import { buildLocalEnvironment } from '@teledial/dev-backend/environment'
import { startSmtpServer } from '@teledial/dev-backend/smtpServer'
import supertest from 'supertest'
import winston from 'winston'
import { createApp } from '../../src/app'
import { parseConfig } from '../../src/config/env.config'
import { createContext } from '../../src/context'
import { prepareDatabase } from '../../src/setup/prepareDatabase'
import { createHttpServer } from '../../src/utils/httpServer'

// Importing this module gives a test file its own database, media directory, SMTP server and app, with no job runner.

export let context
export let api
export const sentMail = []
export const logMessages = []

let database
let smtpServer
let httpServer

const createRecordingLogger = () => {
  const stream = new Writable({
    objectMode: true,
    write: (entry, _encoding, callback) => {
      logMessages.push(entry.message)
      callback()
    },
  })
  return winston.createLogger({ level: 'http', transports: [new winston.transports.Stream({ stream })] })
}

beforeAll(async () => {
  database = await createTemporaryDatabase()
  smtpServer = await startSmtpServer((message) => sentMail.push(message))
  const environment = buildLocalEnvironment({
    databaseUrl: database.url,
    publicUrl: 'https://teledial.example',
    smtpUrl: smtpServer.url,
    mediaDirectory: await mkdtemp(path.join(tmpdir(), 'teledial-media-')),
  })
  context = createContext(parseConfig(environment), createRecordingLogger())
  await prepareDatabase(context)

  httpServer = createHttpServer(createApp(context)).listen(0, '127.0.0.1')
  await once(httpServer, 'listening')
  api = supertest(httpServer)
})

beforeEach(() => {
  sentMail.length = 0
  logMessages.length = 0
})

afterAll(async () => {
  await once(httpServer.close(), 'close')
  await smtpServer.stop()
  await context.db.$client.end()
  await database.dropDatabase()
  await rm(context.config.MEDIA_DIRECTORY, { recursive: true })
})
