// Lets this file import another TypeScript module.
import 'tsx/cjs'
import { buildAppConfig } from '@teledial/mobile/app.config'
import type { ExpoConfig } from 'expo/config'

const productionConfig = buildAppConfig(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost')

/** The production configuration under its own identifiers, with the browser preview and plain HTTP on the LAN. */
const devConfig: ExpoConfig = {
  ...productionConfig,
  name: 'Teledial Dev',
  scheme: 'teledial-dev',
  platforms: ['ios', 'android', 'web'],
  ios: {
    ...productionConfig.ios,
    bundleIdentifier: `${productionConfig.ios?.bundleIdentifier}.dev`,
    infoPlist: { ...productionConfig.ios?.infoPlist, NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: { ...productionConfig.android, package: `${productionConfig.android?.package}.dev` },
}

export default devConfig
