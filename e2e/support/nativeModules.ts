import 'react-native-gesture-handler/jestSetup'
import { View } from 'react-native'

// Mocks of the native modules that the app uses directly. The rest are behind the gateways in phone.tsx.

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }))
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }))
jest.mock('expo-image', () => {
  const { createElement } = jest.requireActual('react')
  const Image = (props) => createElement('ExpoImage', props)
  return { Image: Object.assign(Image, { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }) }
})

// A car drawing has dozens of elements, which would slow every render and query.
jest.mock('react-native-svg', () => ({ ...jest.requireActual('react-native-svg'), __esModule: true, SvgXml: 'SvgXml' }))

// The dropdown opens only once it has measured its input.
View.prototype.measure = (callback) => callback(0, 0, 300, 50, 0, 100)
View.prototype.measureInWindow = (callback) => callback(0, 100, 300, 50)
