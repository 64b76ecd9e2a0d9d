import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createApp } from '@teledial/backend/src/app'
import { parseConfig } from '@teledial/backend/src/config/env.config'
import { createContext } from '@teledial/backend/src/context'
import { createArticleSource } from '@teledial/backend/src/gateways/articleSource'
import { startServer } from '@teledial/backend/src/server'
import * as accountService from '@teledial/backend/src/services/accountService'
import * as articleSyncService from '@teledial/backend/src/services/articleSyncService'
import * as sessionService from '@teledial/backend/src/services/sessionService'
import { enqueueJob } from '@teledial/backend/src/utils/jobQueue'
import { createLogger } from '@teledial/backend/src/utils/logger'
import { startFakeClubSite } from '@teledial/dev-backend/clubSite'
import { createTemporaryDatabase } from '@teledial/dev-backend/databases'
import { buildLocalEnvironment } from '@teledial/dev-backend/environment'
import { createFakePushGateway } from '@teledial/dev-backend/fakePushGateway'
import { startSmtpServer } from '@teledial/dev-backend/smtpServer'
import express from 'express'

// The entry point of the process that backend.ts forks. It serves until its parent disconnects or it is interrupted.

const stopRequest = Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')])
const sentMail = []

const syncClubArticles = async (context) => {
  const clubSite = await startFakeClubSite()
  const config = { ...context.config, CLUB_SITE_TYPE: 'wordpress', CLUB_SITE_URL: clubSite.url }
  await articleSyncService
    .syncArticles({ ...context, articleSource: createArticleSource(config) })
    .finally(clubSite.stop)
}

const createCommands = (context, pushGateways) => ({
  runSql: async (statement, values) => (await context.db.$client.query(statement, values)).rows,
  enqueueJob: (name) => enqueueJob(context.db, name),
  listSentMail: () => sentMail,
  syncClubArticles: () => syncClubArticles(context),
  createSession: async (email) =>
    sessionService.createSession(context, await accountService.findOrCreateAccount(context, email)),
  selectPushGateway: (name) => {
    context.pushGateway = pushGateways[name]
  },
})

const serveUntilStopped = async (environment) => {
  const context = createContext(parseConfig({ ...environment, PORT: '0' }), createLogger('warn'))
  const pushGateways = { production: context.pushGateway, fake: createFakePushGateway() }
  const server = await startServer(context, express().use(pushGateways.fake.router, createApp(context)))
  const commands = createCommands(context, pushGateways)

  process.on('message', async ({ commandId, name, parameters }) => {
    try {
      process.send({ commandId, result: await commands[name](...parameters) })
    } catch (error) {
      process.send({ commandId, errorMessage: error.message })
    }
  })
  process.send({ port: server.port })

  await stopRequest
  await server.stop()
  // The pool's sockets may still be closing when the database is dropped, which would be logged as an outage.
  context.logger.silent = true
}

const runBackend = async (publicUrl) => {
  const database = await createTemporaryDatabase()
  const smtpServer = await startSmtpServer((message) => sentMail.push(message))
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'teledial-media-'))
  try {
    await serveUntilStopped(
      buildLocalEnvironment({ databaseUrl: database.url, publicUrl, smtpUrl: smtpServer.url, mediaDirectory }),
    )
  } finally {
    await Promise.all([smtpServer.stop(), database.dropDatabase(), rm(mediaDirectory, { recursive: true })])
  }
}

void runBackend(process.argv[2])
