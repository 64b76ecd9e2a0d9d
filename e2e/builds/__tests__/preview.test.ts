import { randomInt, randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createTemporaryDatabase } from '@teledial/dev-backend/databases'
import sharp from 'sharp'
import { addVirtualAuthenticator, launchChromium } from './support/chromium'
import { startNpmScript } from './support/processes'

// The first page load waits for Metro to bundle the app.
const BUNDLE_TIMEOUT_MS = 400_000

jest.setTimeout(BUNDLE_TIMEOUT_MS)

let database
let mediaDirectory
let devEnvironment
let previewUrl
let browser
let page

const clickControl = (role, name) => page.getByRole(role, { name, exact: true }).click()
const fillInput = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text)

const signUpMember = async (displayName) => {
  const email = `${randomUUID()}@teledial.example`
  await clickControl('tab', 'Me')
  await clickControl('button', 'Sign in')
  await fillInput('E-mail address', email)
  await clickControl('button', 'Send code')
  const [, code] = await devEnvironment.waitForOutput(new RegExp(`Mail to ${email}: (\\d{6})`))
  await fillInput('Code', code)
  await clickControl('button', 'Sign in')
  await fillInput('Display name', displayName)
  await clickControl('switch', 'I accept the terms of use')
  await clickControl('button', 'Continue')
}

const addCarWithPhoto = async () => {
  await clickControl('button', 'Add a car')
  await page.getByRole('textbox', { name: 'Model year' }).fill('1989')
  const buffer = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer()
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickControl('button', 'Add photos')])
  await fileChooser.setFiles({ name: 'car.jpg', mimeType: 'image/jpeg', buffer })
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor()
  await clickControl('textbox', 'Model')
  await clickControl('option', '928 S4 1987–1991')
  await clickControl('button', 'Save')
}

beforeAll(async () => {
  database = await createTemporaryDatabase()
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'teledial-media-'))
  devEnvironment = startNpmScript('dev', {
    DATABASE_URL: database.url,
    DEV_MEDIA_DIRECTORY: mediaDirectory,
    // Below the ephemeral range, so that the other tests' servers cannot take these three ports.
    DEV_PORT: String(randomInt(20_000, 25_000)),
  })
  previewUrl = (await devEnvironment.waitForOutput(/Waiting on (http:\S+)/))[1]
  browser = await launchChromium()
})

beforeEach(async () => {
  page = await browser.newPage({ viewport: { width: 390, height: 844 } })
  await page.goto(previewUrl, { timeout: BUNDLE_TIMEOUT_MS })
})

afterEach(() => page.close())

afterAll(async () => {
  await browser?.close()
  await devEnvironment.interruptScript()
  await database.dropDatabase()
  await rm(mediaDirectory, { recursive: true })
})

describe('npm run dev', () => {
  it('lets a new member add a car, publish it and find it in the Gallery', async () => {
    await signUpMember('Sample Seller')
    await addCarWithPhoto()
    await clickControl('button', 'Sell, 1989 928 S4')
    await fillInput('Price (£)', '25000')
    await fillInput('Town or county', 'Leeds')
    await fillInput('Contact e-mail address', 'seller@teledial.example')
    await clickControl('button', 'Publish')
    await clickControl('tab', 'Gallery')

    const cardText = await page.getByRole('button', { name: '£25,000' }).textContent()

    expect(cardText).toContain('1989 928 S4For sale£25,000')
  })

  it('signs a member in with a passkey that Chromium registered', async () => {
    await addVirtualAuthenticator(page)
    await signUpMember('Sample Passkey Member')
    await clickControl('button', 'Passkeys')
    await clickControl('button', 'Add a passkey')
    await page.getByText('Not used yet').waitFor()
    await page.getByLabel(/back$/i).click()
    await clickControl('button', 'Sign out')
    await clickControl('button', 'Sign in')
    await clickControl('button', 'Sign in with a passkey')

    await page.getByRole('button', { name: 'Edit profile' }).waitFor()

    expect(await page.getByText('Sample Passkey Member').isVisible()).toBe(true)
  })

  it('shows the articles that it synced from the fake club site', async () => {
    await clickControl('tab', 'Articles')
    await page.getByRole('searchbox', { name: 'Search articles' }).fill('planning')

    const cardText = await page.getByRole('button', { name: 'Planning a timing belt change' }).textContent()

    expect(cardText).toContain('Ownership')
  })
})
