export interface LocalAddresses {
  databaseUrl: string
  publicUrl: string
  smtpUrl: string
  mediaDirectory: string
}

/** Builds the backend's required environment variables for a server on this machine. */
export const buildLocalEnvironment = (addresses: LocalAddresses): Record<string, string> => ({
  DATABASE_URL: addresses.databaseUrl,
  PUBLIC_URL: addresses.publicUrl,
  SMTP_URL: addresses.smtpUrl,
  MEDIA_DIRECTORY: addresses.mediaDirectory,
  AUTH_SECRET: 'teledial-development-secret-not-for-production',
  MAIL_FROM: 'Teledial <no-reply@teledial.example>',
  SUPPORT_EMAIL: 'support@teledial.example',
  TRUST_PROXY_HOPS: '0',
})
