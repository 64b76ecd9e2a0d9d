import { setTimeout as waitForTimers } from 'node:timers/promises'
import { createFakeAsyncStorage } from '@teledial/mobile/__tests__/support/fakeAsyncStorage'
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native'
import { getAdapter } from 'axios'
import { clearFault, closeConnections, dropRequests } from './network'
import { phone, reportConnection } from './phone'

// Each launch evaluates the app's modules again, so no store or cache survives it. These libraries hold none of the
// app's state, and are shared between launches because the tests use them too or because they are slow to load.
const SHARED_LIBRARIES = [
  '@expo/vector-icons/MaterialCommunityIcons',
  '@react-native-community/netinfo',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@tanstack/react-query',
  '@teledial/domain',
  'axios',
  'expo-constants',
  'expo-image',
  'expo-web-browser',
  'i18n-js',
  'react',
  'react-hook-form',
  'react-native',
  'react-native-autocomplete-dropdown',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-paper',
  'react-native-render-html',
  'react-native-safe-area-context',
  'react-native-svg',
  'react-native-zoom-toolkit',
]

let runningApp

export const loadSharedLibraries = () => {
  for (const name of SHARED_LIBRARIES) {
    const library = module.require(name)
    jest.doMock(name, () => library)
  }
}

/** Loads a new instance of the app. `loadGateways` runs in its module registry and returns gateways to override. */
const loadApp = (loadGateways) => {
  const storage = createFakeAsyncStorage(phone.storage)
  jest.doMock('@react-native-async-storage/async-storage', () => storage)

  let app
  jest.isolateModules(() => {
    app = {
      storage,
      pendingRequestCount: 0,
      App: jest.requireActual('@teledial/mobile/App').default,
      apiClient: jest.requireActual('@teledial/mobile/services/apiClient').apiClient,
      gateways: {
        ...phone.gateways,
        push: jest.requireActual('@teledial/dev-mobile/fakePushGateway').createFakePushGateway(phone.pushToken),
        AdBanner: jest.requireActual('@teledial/dev-mobile/FakeAdBanner').default,
        ...loadGateways?.(),
      },
    }
  })
  return app
}

const trackPendingRequests = (app) => {
  const sendRequest = getAdapter('http')
  app.apiClient.defaults.adapter = (config) => {
    app.pendingRequestCount++
    return sendRequest(config).finally(() => app.pendingRequestCount--)
  }
}

/** Waits until every API request has settled and its result, which may start another, has been rendered. */
export const waitUntilIdle = async () => {
  do {
    await waitFor(() => expect(runningApp.pendingRequestCount).toBe(0), { interval: 10 })
    // TanStack Query notifies components from a zero-delay timer.
    await act(() => waitForTimers(0))
  } while (runningApp.pendingRequestCount > 0)
}

/** Starts the app, and returns as soon as it shows its first screen. */
export const startApp = async ({ member, loadGateways } = {}) => {
  runningApp = loadApp(loadGateways)
  trackPendingRequests(runningApp)
  const { App, gateways } = runningApp
  if (member) {
    await gateways.tokenStorage.saveToken(member.token)
  }
  await renderAsync(<App gateways={gateways} />)
}

/** Starts the app, signed in if `options.member` is given, and waits for its first requests. */
export const launchApp = async (options = {}) => {
  await startApp(options)
  await waitUntilIdle()
}

/** Ends the app as the operating system does, so that its unfinished work never reaches the storage. */
export const terminateApp = async () => {
  if (runningApp) {
    await screen.unmountAsync()
    for (const methodName of Object.keys(runningApp.storage)) {
      runningApp.storage[methodName] = () => new Promise(() => undefined)
    }
    closeConnections()
    runningApp = undefined
  }
}

export const relaunchApp = async () => {
  await terminateApp()
  await launchApp()
}

export const enableAirplaneMode = async () => {
  await waitUntilIdle()
  dropRequests()
  reportConnection(false)
}

export const disableAirplaneMode = async () => {
  clearFault()
  reportConnection(true)
  await waitUntilIdle()
}
