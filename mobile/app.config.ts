import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const PRIMARY_COLOR = '#0F4C5C'

/** Builds the native configuration for an app whose backend is at `apiUrl`. */
export const buildAppConfig = (apiUrl: string): ExpoConfig => ({
  name: 'Teledial',
  slug: 'teledial',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  ios: {
    bundleIdentifier: process.env.IOS_BUNDLE_IDENTIFIER || 'example.teledial',
    buildNumber: process.env.BUILD_NUMBER || '1',
    associatedDomains: [`webcredentials:${new URL(apiUrl).hostname}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: process.env.ANDROID_PACKAGE_NAME || 'example.teledial',
    versionCode: Number(process.env.BUILD_NUMBER || '1'),
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./assets/monochrome-icon.png'),
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: 'Teledial adds the club events you choose to your calendar.',
        writeOnlyCalendarPermission: 'Teledial adds the club events you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Teledial uses the photos you choose for your cars and service receipts.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: require.resolve('./assets/notification-icon.png'), color: PRIMARY_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: require.resolve('./assets/splash-icon.png'), imageWidth: 160, backgroundColor: PRIMARY_COLOR },
    ],
  ],
})

const buildProductionConfig = (): ExpoConfig => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the backend's https:// PUBLIC_URL; received ${apiUrl}`)
  }
  return buildAppConfig(apiUrl)
}

export default buildProductionConfig
