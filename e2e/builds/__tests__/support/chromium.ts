import { existsSync } from 'node:fs'
import path from 'node:path'
import { chromium } from 'playwright-core'

const findChromiumPath = () => {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  )
  const executablePath = process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate))
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH')
  }
  return executablePath
}

export const launchChromium = () => chromium.launch({ executablePath: findChromiumPath(), args: ['--disable-quic'] })

/** Gives the page a platform authenticator that stores discoverable credentials and always verifies the user. */
export const addVirtualAuthenticator = async (page) => {
  const session = await page.context().newCDPSession(page)
  await session.send('WebAuthn.enable')
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  })
}
