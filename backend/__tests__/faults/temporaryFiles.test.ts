import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises'
import { request } from 'node:http'
import path from 'node:path'
import { MAX_PHOTO_BYTES } from '@teledial/domain'
import { createMember } from '../support/factories'
import { context } from '../support/testServer'
import { waitUntil } from '../support/waitUntil'
import { runCleanup } from './cleanup'
import { uploadPhoto } from './requests'
import { startServerProcess } from './servers'

let server
let temporaryDirectory

// The directory also holds the cache of tsx.
const listTemporaryFiles = async () => (await readdir(temporaryDirectory)).filter((name) => !name.startsWith('tsx'))

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(context.config.MEDIA_DIRECTORY, 'temporary-'))
  server = await startServerProcess({ TMPDIR: temporaryDirectory })
})

beforeEach(() => mkdir(temporaryDirectory, { recursive: true }))

afterAll(runCleanup)

describe('the temporary file of an upload', () => {
  it.each([
    ['is stored', 201, undefined],
    ['is unreadable', 400, Buffer.alloc(100)],
    ['is too large', 413, Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  ])('is deleted when the photo %s', async (_outcome, expectedStatus, content) => {
    expect((await uploadPhoto(server, await createMember(), content)).status).toBe(expectedStatus)
    expect(await listTemporaryFiles()).toEqual([])
  })

  it('is deleted when the client disconnects', async () => {
    const headers = { ...(await createMember()).authHeader, 'Content-Type': 'multipart/form-data; boundary=boundary' }
    const upload = request(`${server.url}/api/photos`, { method: 'POST', headers }).on('error', () => {})
    upload.write('--boundary\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\npartial')
    await waitUntil(async () => (await listTemporaryFiles()).length === 1)

    upload.destroy()

    expect(await waitUntil(async () => (await listTemporaryFiles()).length === 0)).toBe(true)
  })

  it('gives 503 when it cannot be written', async () => {
    await rm(temporaryDirectory, { recursive: true })

    const response = await uploadPhoto(server, await createMember())

    expect(response).toMatchObject({ status: 503, body: { code: 'STORAGE_UNAVAILABLE' } })
  })
})
