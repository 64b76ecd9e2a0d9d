import type { Config } from '../config/env.config'

const buildAndroidOrigin = (fingerprint: string): string =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`

/** Lists the accepted WebAuthn origins: PUBLIC_URL for iOS, and one per Android signing certificate. */
export const listPasskeyOrigins = (config: Config): string[] => [
  config.PUBLIC_URL,
  ...config.ANDROID_CERT_FINGERPRINTS.map(buildAndroidOrigin),
]
