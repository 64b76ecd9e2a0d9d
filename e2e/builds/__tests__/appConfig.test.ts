import { execFile } from 'node:child_process'
import path from 'node:path'
import { promisify } from 'node:util'
import { ROOT_DIRECTORY } from './support/processes'

const VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.club.example',
  IOS_BUNDLE_IDENTIFIER: 'example.club.ios',
  ANDROID_PACKAGE_NAME: 'example.club.android',
  BUILD_NUMBER: '42',
}

/** Returns the configuration of the Expo project in `directory` after every plugin has run. */
const introspectConfig = async (directory, variables) => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(ROOT_DIRECTORY, directory),
      env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...variables },
    },
  )
  const { ios, android, _internal } = JSON.parse(stdout)
  return { ios, android, manifest: _internal.modResults.android.manifest.manifest }
}

describe('production configuration', () => {
  let config
  beforeAll(async () => {
    config = await introspectConfig('mobile', VARIABLES)
  })

  const listAndroidPermissions = ({ isRemoved }) =>
    config.manifest['uses-permission']
      .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))

  it('takes the identifiers and the build number from the environment', () => {
    expect(config).toMatchObject({
      ios: { bundleIdentifier: 'example.club.ios', buildNumber: '42' },
      android: { package: 'example.club.android', versionCode: 42 },
    })
  })

  it("associates passkeys with the backend's host", () => {
    expect(config.ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'webcredentials:api.club.example',
    ])
  })

  it('has its own permission texts for the calendar and the photo library, and no others', () => {
    const permissionTexts = Object.entries(config.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))
    // Expo adds this text whenever expo-dev-client is installed, with a build phase that removes it from a release.
    const { NSLocalNetworkUsageDescription, ...releaseTexts } = Object.fromEntries(permissionTexts)

    expect(releaseTexts).toEqual({
      NSCalendarsUsageDescription: expect.stringMatching(/^Teledial adds the club events/),
      NSCalendarsWriteOnlyAccessUsageDescription: expect.stringMatching(/^Teledial adds the club events/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Teledial uses the photos/),
    })
  })

  it('declares only the Android permissions for the network, calendar, photos and notifications', () => {
    expect(listAndroidPermissions({ isRemoved: false }).sort()).toEqual([
      'INTERNET',
      'READ_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ])
  })

  it.each(['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'ACCESS_WIFI_STATE', 'USE_BIOMETRIC', 'READ_APP_BADGE'])(
    'removes the unused Android permission %s from the merged manifest',
    (permission) => {
      expect(listAndroidPermissions({ isRemoved: true })).toContain(permission)
    },
  )

  it('allows no arbitrary loads on iOS', () => {
    expect(config.ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false })
  })

  it('allows no cleartext traffic on Android', () => {
    expect(config.manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic')
  })

  it('disables Android backup', () => {
    expect(config.manifest.application[0].$['android:allowBackup']).toBe('false')
  })

  it('permits the background task on iOS', () => {
    expect(config.ios.infoPlist).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    })
  })

  it.each([undefined, 'http://api.club.example', 'https://api.club.example/api'])(
    'refuses EXPO_PUBLIC_API_URL=%s',
    async (apiUrl) => {
      await expect(introspectConfig('mobile', { EXPO_PUBLIC_API_URL: apiUrl })).rejects.toThrow(
        'Set EXPO_PUBLIC_API_URL',
      )
    },
  )
})

describe('development configuration', () => {
  let config
  beforeAll(async () => {
    config = await introspectConfig('dev/mobile', { ...VARIABLES, EXPO_PUBLIC_API_URL: 'http://localhost:4000' })
  })

  it('has its own identifiers', () => {
    expect(config).toMatchObject({
      ios: { bundleIdentifier: 'example.club.ios.dev' },
      android: { package: 'example.club.android.dev' },
    })
  })

  it('allows plain HTTP on iOS only within the local network', () => {
    expect(config.ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true })
  })
})
