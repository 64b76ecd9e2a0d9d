import assert from 'node:assert'
import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'

const PRIMARY_COLOR = '#0F4C5C'
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[\w.-]+(:\d+)?\/?$/

// Expo's template and the libraries' Gradle dependencies declare these. The storage permissions are not among them,
// because expo-image-picker requests both on Android 12 and earlier.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // NetInfo's Wi-Fi details.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store's requireAuthentication option.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications: Firebase messaging, the install referrer, and each launcher's icon badge.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

/** Builds the native configuration for an app whose backend is at `apiUrl`. */
export const buildAppConfig = (apiUrl: string): ExpoConfig => ({
  name: 'Teledial',
  slug: 'teledial',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  // Asset paths are absolute, so that a project in another directory can extend this configuration.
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
    // A backup would hold only the libraries' own state: expo-secure-store's rules omit the token and AsyncStorage.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? ''
  // Expo CLI prints a failed assertion without a stack trace.
  assert(
    HTTPS_ORIGIN_PATTERN.test(apiUrl),
    `Set EXPO_PUBLIC_API_URL to the backend's https:// origin (see mobile/.env.example); received "${apiUrl}"`,
  )
  return buildAppConfig(apiUrl)
}

export default buildProductionConfig
