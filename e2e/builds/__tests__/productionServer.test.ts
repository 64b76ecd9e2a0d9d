import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createTemporaryDatabase } from '@teledial/dev-backend/databases'
import { buildLocalEnvironment } from '@teledial/dev-backend/environment'
import { Client } from 'pg'
import { runNpmScript, startNpmScript } from './support/processes'

let database
let environment
let server
let serverUrl

beforeAll(async () => {
  await runNpmScript('build', {})
  database = await createTemporaryDatabase()
  environment = buildLocalEnvironment({
    databaseUrl: database.url,
    publicUrl: 'https://teledial.example',
    smtpUrl: 'smtp://mail.teledial.example',
    mediaDirectory: await mkdtemp(path.join(tmpdir(), 'teledial-media-')),
  })
  server = startNpmScript('start', { ...environment, PORT: '0' })
  const [, port] = await server.waitForOutput(/Server listening: .*port=(\d+)/)
  serverUrl = `http://127.0.0.1:${port}`
}, 120_000)

afterAll(async () => {
  await server.interruptScript()
  await database.dropDatabase()
  await rm(environment.MEDIA_DIRECTORY, { recursive: true })
})

describe('npm run build && npm start', () => {
  it('serves the catalogue', async () => {
    const { items } = await (await fetch(`${serverUrl}/api/models`)).json()

    expect(items).toHaveLength(10)
  })

  it('serves our own articles', async () => {
    const { items } = await (await fetch(`${serverUrl}/api/articles`)).json()

    expect(items.map(({ id }) => id)).toEqual(['buyers-guide', 'ownership-guide', 'model-history'])
  })

  it('serves the HTML pages', async () => {
    const html = await (await fetch(`${serverUrl}/terms`)).text()

    expect(html).toContain('<h1>Terms of use</h1>')
  })

  it('has no accounts', async () => {
    const client = new Client(database.url)
    await client.connect()
    const { rowCount } = await client.query('select id from profiles union select id from auth_users')
    await client.end()

    expect(rowCount).toBe(0)
  })

  it('does not serve the fake push route', async () => {
    const response = await fetch(`${serverUrl}/dev/push/token`, { method: 'POST' })

    expect(response.status).toBe(404)
  })

  it('refuses to start without a required variable, and names it', async () => {
    const result = await startNpmScript('start', { ...environment, AUTH_SECRET: '' }).completion

    expect(result).toEqual({ exitCode: 1, output: 'Start-up failed: Invalid configuration: AUTH_SECRET is required\n' })
  })
})
