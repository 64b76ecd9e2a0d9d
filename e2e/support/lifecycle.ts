import '@testing-library/react-native/dont-cleanup-after-each'
import { configure } from '@testing-library/react-native'
import { loadSharedLibraries, terminateApp } from './app'
import { resetBackend, startBackend, stopBackend } from './backend'
import { clearFault, startProxy, stopProxy } from './network'
import { resetPhone } from './phone'

// Each test file has its own backend. Each test starts with no members and a newly installed app.

// With an empty Babel cache, the first hook and test transform every library.
jest.setTimeout(300_000)
configure({ asyncUtilTimeout: 20_000 })

// Real responses arrive at any moment, so React must schedule updates as it does on a phone, outside act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false

// React's development build captures a stack for each element, which is slow with Jest's limit of 100 frames.
Error.stackTraceLimit = 10

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')]

const assertNoWarnings = () => expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([])

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = await startProxy()
  const backendStart = startBackend(process.env.EXPO_PUBLIC_API_URL)
  loadSharedLibraries()
  await backendStart
})

beforeEach(async () => {
  await resetBackend()
  jest.clearAllMocks()
  resetPhone()
  clearFault()
})

afterEach(async () => {
  await terminateApp()
  jest.useRealTimers()
  assertNoWarnings()
})

afterAll(() => Promise.all([stopProxy(), stopBackend()]))
