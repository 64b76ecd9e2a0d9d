import { launchApp } from './app'
import { readMailedCode } from './backend'
import { CAR_TITLE, createMember } from './factories'
import { chooseOption, enterText, openTab, pressButton, pressControl } from './interactions'

export const OFFLINE_BAR_TEXT = 'Offline — showing saved content'
export const UNREACHABLE_MESSAGE = 'We can’t reach Teledial. Check your connection and try again.'

export const launchAtTab = async (tabName, options = {}) => {
  await launchApp(options)
  await openTab(tabName)
}

/** Launches the app and opens the gallery's only car. */
export const launchAtCarDetail = async (options = {}) => {
  await launchAtTab('Gallery', options)
  await pressButton(CAR_TITLE)
}

/** Launches the app as the owner of `car`, and presses the car's button `actionLabel` in My cars. */
export const launchAtCarAction = async (car, actionLabel) => {
  await launchAtTab('Me', { member: car.owner })
  await pressButton(`${actionLabel}, ${CAR_TITLE}`)
}

/** Opens the car editor from My cars and fills in its required fields. */
export const fillNewCar = async () => {
  await pressButton('Add a car')
  await chooseOption('Model', '928 S4')
  await enterText('Model year', '1989')
}

export const fillListing = async () => {
  await enterText('Price (£)', '25000')
  await enterText('Town or county', 'Surrey')
  await enterText('Contact e-mail address', 'seller@example.com')
}

export const requestCode = async (email) => {
  await enterText('E-mail address', email)
  await pressButton('Send code')
}

export const submitCode = async (code) => {
  await enterText('Code', code)
  await pressButton('Sign in')
}

/** Completes the open sign-in screen with the code that the backend mails. */
export const signInWithCode = async (email) => {
  await requestCode(email)
  await submitCode(await readMailedCode(email))
}

/** Creates an account from Me. */
export const signUp = async (email) => {
  await pressButton('Sign in')
  await signInWithCode(email)
  await enterText('Display name', 'Sample Newcomer')
  await pressControl('switch', 'I accept the terms of use')
  await pressButton('Continue')
}

/** Starts a viewing checklist for a 1989 928 S4 from the Models tab. */
export const startViewing = async (gearboxName) => {
  await pressButton('928 S4')
  await pressButton('Start a viewing checklist')
  await enterText('Model year', '1989')
  await pressControl('radio', gearboxName)
  await pressButton('Open checklist')
}

/** Launches the app as a new member, whom it returns, with a new car's required fields filled in. */
export const launchWithNewCarForm = async () => {
  const member = await createMember()
  await launchAtTab('Me', { member })
  await fillNewCar()
  return member
}
