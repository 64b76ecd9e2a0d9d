import { createAuthenticator } from '@teledial/backend/__tests__/support/authenticator'
import { screen } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { openBrowserAsync } from 'expo-web-browser'
import { launchApp, relaunchApp } from '../support/app'
import { readMailedCode, runSql } from '../support/backend'
import { CAR_TITLE, createCar, createMember } from '../support/factories'
import {
  launchAtCarDetail,
  launchAtTab,
  requestCode,
  signInWithCode,
  signUp,
  submitCode,
  UNREACHABLE_MESSAGE,
} from '../support/flows'
import { enterText, goBack, openTab, pressButton, pullToRefresh } from '../support/interactions'
import { clearFault, dropRequests } from '../support/network'
import { dumpStorage, phone } from '../support/phone'

const launchAtSignIn = async () => {
  await launchAtTab('Me')
  await pressButton('Sign in')
}

describe('signing in with a code', () => {
  it('returns to the screen that asked for it', async () => {
    const [member] = await Promise.all([createMember(), createCar()])
    await launchAtCarDetail()
    await pressButton('Report')

    await signInWithCode(member.email)

    expect(screen.getByRole('heading', { name: 'Factory performance' })).toBeOnTheScreen()
    expect(phone.sessionToken).not.toBeNull()
  })

  it('refuses a wrong code at its field', async () => {
    await launchAtSignIn()
    await requestCode('newcomer@example.com')

    await submitCode((await readMailedCode('newcomer@example.com')) === '000000' ? '000001' : '000000')

    expect(screen.getByLabelText('Code').props.accessibilityHint).toMatch(/wrong or has expired/)
    expect(phone.sessionToken).toBeNull()
  })

  it('offers Retry while the backend is unreachable', async () => {
    await launchAtSignIn()
    dropRequests()
    await requestCode('newcomer@example.com')
    expect(screen.getByRole('alert', { name: UNREACHABLE_MESSAGE })).toBeOnTheScreen()

    clearFault()
    await pressButton('Retry')

    expect(screen.getByLabelText('Code')).toBeOnTheScreen()
  })

  it('asks again for a name and the terms before a new member adds a car', async () => {
    await launchAtSignIn()
    await signInWithCode('newcomer@example.com')
    await goBack()

    await pressButton('Add a car')

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('')
    expect(screen.getByRole('switch', { name: 'I accept the terms of use' })).not.toBeChecked()
  })
})

describe('passkeys', () => {
  const launchAndAddPasskey = async () => {
    const { createRegistration, createAssertion } = createAuthenticator()
    const origin = process.env.EXPO_PUBLIC_API_URL
    phone.gateways.passkeys.createCredential.mockImplementation(async (options) =>
      createRegistration({ ...options, origin }),
    )
    phone.gateways.passkeys.getCredential.mockImplementation(async (options) => createAssertion({ ...options, origin }))
    await launchAtTab('Me', { member: await createMember() })
    await pressButton('Passkeys')
    await pressButton('Add a passkey')
  }

  const signInAgainWithPasskey = async () => {
    await goBack()
    await pressButton('Sign out')
    await pressButton('Sign in')
    await pressButton('Sign in with a passkey')
  }

  it('signs in with an added passkey and no address', async () => {
    await launchAndAddPasskey()

    await signInAgainWithPasskey()

    expect(screen.getByText('Sample Member')).toBeOnTheScreen()
  })

  it('offers the e-mail code for a passkey that has been removed', async () => {
    await launchAndAddPasskey()
    await pressButton('Remove')
    await pressButton('Yes, remove it')
    await screen.findByText('No passkeys yet')

    await signInAgainWithPasskey()

    expect(screen.getByRole('alert', { name: /Sign in with an e-mail code instead/ })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled()
  })

  it('shows no error when the prompt is cancelled', async () => {
    await launchAtSignIn()

    await pressButton('Sign in with a passkey')

    expect(phone.gateways.passkeys.getCredential).toHaveBeenCalled()
    expect(screen.queryByRole('alert', { name: /\w/ })).not.toBeOnTheScreen()
  })
})

describe('the end of a session', () => {
  it.each([
    ['signing out', () => pressButton('Sign out')],
    ['a 401', () => runSql('delete from sessions').then(pullToRefresh)],
  ])('leaves no session, member data or image after %s', async (_cause, endSession) => {
    const { owner } = await createCar({ isPublic: false, notes: 'Sample private notes' })
    await launchAtTab('Me', { member: owner })
    await pressButton(CAR_TITLE)
    await goBack()
    expect(dumpStorage()).toContain('Sample private notes')

    await endSession()

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
    expect(phone.sessionToken).toBeNull()
    expect(await runSql('select from sessions')).toEqual([])
    expect(dumpStorage()).not.toContain('Sample private notes')
    expect(dumpStorage()).not.toContain(owner.email)
    expect(Image.clearDiskCache).toHaveBeenCalled()
    expect(Image.clearMemoryCache).toHaveBeenCalled()
  })

  it('clears member data at a launch that finds no token', async () => {
    const member = await createMember()
    await launchApp({ member })
    expect(dumpStorage()).toContain(member.email)

    phone.sessionToken = null
    await relaunchApp()

    expect(dumpStorage()).not.toContain(member.email)
  })

  it('is not caused by a network failure', async () => {
    await launchAtTab('Me', { member: await createMember() })
    dropRequests()

    await pullToRefresh()
    await relaunchApp()

    await openTab('Me')
    expect(screen.getByText('Sample Member')).toBeOnTheScreen()
  })
})

describe('Me', () => {
  it('check 12: deletes the account, whose cars are then gone from the Gallery and from a new sign-in', async () => {
    const { owner } = await createCar()
    await launchAtTab('Me', { member: owner })

    await pressButton('Delete account')
    await enterText('Type DELETE to confirm', 'DELETE')
    await pressButton('Delete my account')

    await signUp(owner.email)
    expect(screen.getByText('No cars yet — add yours')).toBeOnTheScreen()
    await openTab('Gallery')
    expect(screen.getByText('No cars in the Gallery yet')).toBeOnTheScreen()
  })

  it('keeps the account unless DELETE is typed', async () => {
    await launchAtTab('Me', { member: await createMember() })

    await pressButton('Delete account')
    await enterText('Type DELETE to confirm', 'delete')
    await pressButton('Delete my account')

    expect(screen.getByRole('alert', { name: 'Type DELETE, in capitals, to confirm.' })).toBeOnTheScreen()
    expect(phone.sessionToken).not.toBeNull()
  })

  it('shows an edited name and region', async () => {
    await launchAtTab('Me', { member: await createMember() })

    await pressButton('Edit profile')
    await enterText('Display name', 'Sample Driver')
    await enterText('Region (optional)', 'Yorkshire')
    await pressButton('Save')

    expect(screen.getByText('Sample Driver')).toBeOnTheScreen()
    expect(screen.getByText('Yorkshire')).toBeOnTheScreen()
  })

  it('shares the member’s data as JSON', async () => {
    const car = await createCar()
    await launchAtTab('Me', { member: car.owner })

    await pressButton('Download my data')

    const [fileName, json] = phone.gateways.sharing.shareJson.mock.lastCall
    expect(fileName).toBe('teledial-data.json')
    expect(JSON.parse(json)).toMatchObject({ profile: { email: car.owner.email }, cars: [{ id: car.id }] })
  })

  it('links a visitor to the backend’s pages', async () => {
    await launchAtTab('Me')

    for (const linkName of ['Support', 'Privacy', 'Terms of use', 'Account deletion on the web']) {
      await pressButton(linkName)
    }

    expect(openBrowserAsync.mock.calls.flat()).toEqual(
      ['support', 'privacy', 'terms', 'delete-account'].map((page) => `${process.env.EXPO_PUBLIC_API_URL}/${page}`),
    )
  })

  it('says on About that the app is not affiliated with Porsche', async () => {
    await launchAtTab('Me')

    await pressButton('About Teledial')

    expect(screen.getByText(/not affiliated with Porsche/)).toBeOnTheScreen()
  })
})
