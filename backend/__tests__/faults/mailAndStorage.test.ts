import { randomUUID } from 'node:crypto'
import { mkdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { createSmtpMailGateway } from '../../src/gateways/mailGateway'
import { runSql } from '../support/database'
import { createMember, generateEmail } from '../support/factories'
import { context } from '../support/testServer'
import { runCleanup } from './cleanup'
import { uploadPhoto } from './requests'
import { startSecondApp } from './servers'
import { startTcpServer } from './tcpServer'

afterEach(runCleanup)

describe('an SMTP server', () => {
  const DELIVERY_TIMEOUT_MS = 300

  const sendGreeting = (socket) => socket.write('220 ready\r\n')

  const sendEndlessReply = (socket) => {
    sendGreeting(socket)
    socket.once('data', () => {
      const interval = setInterval(() => socket.write('250-more follows\r\n'), DELIVERY_TIMEOUT_MS / 10)
      socket.on('close', () => clearInterval(interval))
    })
  }

  it.each([
    ['never greets', (socket) => socket.resume()],
    ['hangs after its greeting', sendGreeting],
    ['never ends its reply and is never idle', sendEndlessReply],
  ])('that %s gives 503 and the retry message', async (_behaviour, handleConnection) => {
    const { host } = await startTcpServer(handleConnection)
    const mailGateway = createSmtpMailGateway(`smtp://${host}`, context.config.MAIL_FROM, DELIVERY_TIMEOUT_MS)
    const { api } = await startSecondApp({}, { mailGateway })

    const response = await api.post('/api/auth/codes').send({ email: generateEmail() }).timeout(15_000)

    expect(response).toMatchObject({ status: 503, body: { code: 'MAIL_UNAVAILABLE' } })
  })
})

describe('an unwritable media directory', () => {
  // File modes do not restrict root, but no user can write inside a regular file.
  const startAppWithUnwritableMedia = async () => {
    const mediaDirectory = path.join(context.config.MEDIA_DIRECTORY, randomUUID())
    await writeFile(mediaDirectory, '')
    return { ...(await startSecondApp({ MEDIA_DIRECTORY: mediaDirectory })), mediaDirectory }
  }

  it('gives 503 and stores no row', async () => {
    const server = await startAppWithUnwritableMedia()
    const member = await createMember()

    expect(await uploadPhoto(server, member)).toMatchObject({ status: 503, body: { code: 'STORAGE_UNAVAILABLE' } })
    expect(await runSql('select from uploads where owner_id = $1', [member.id])).toEqual([])
  })

  it('accepts the retry once it is writable', async () => {
    const server = await startAppWithUnwritableMedia()
    const member = await createMember()
    await uploadPhoto(server, member)

    await rm(server.mediaDirectory)
    await mkdir(server.mediaDirectory)

    expect((await uploadPhoto(server, member)).status).toBe(201)
  })
})
