import path from 'node:path'
import { z } from 'zod'

// Expo's project template ships this debug certificate, so anyone can sign an app with it.
const SHARED_DEBUG_FINGERPRINT =
  'FA:C6:17:45:DC:09:03:78:6F:B9:ED:E6:2A:96:2B:39:9F:73:48:F0:BB:6F:89:9B:83:32:66:75:91:03:3B:9C'

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL', abort: true })

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be a comma-separated list of SHA-256 fingerprints')
  .refine((fingerprint) => fingerprint !== SHARED_DEBUG_FINGERPRINT, 'must not list the shared debug certificate')

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    PUBLIC_URL: httpUrlSchema
      .refine((url) => new URL(url).pathname === '/', 'must not have a path')
      .transform((url) => new URL(url).origin),
    AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
    SUPPORT_EMAIL: z.email('must be an e-mail address'),
    MEDIA_DIRECTORY: z.string().transform((directory) => path.resolve(directory)),
    TRUST_PROXY_HOPS: z.string().regex(/^\d+$/, 'must be a non-negative integer').transform(Number),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4928),
    CLUB_SITE_TYPE: z.enum(['joomla', 'wordpress']).optional(),
    CLUB_SITE_URL: httpUrlSchema.optional(),
    CLUB_SITE_TOKEN: z.string().optional(),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must have the form TEAMID.bundle.identifier')
      .optional(),
    ANDROID_PACKAGE_NAME: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: z
      .string()
      .transform((list) => list.split(','))
      .pipe(z.array(fingerprintSchema))
      .default([]),
  })
  .refine((config) => Boolean(config.CLUB_SITE_TYPE) === Boolean(config.CLUB_SITE_URL), {
    path: ['CLUB_SITE_URL'],
    error: 'must be set together with CLUB_SITE_TYPE',
  })
  .refine((config) => config.CLUB_SITE_TYPE !== 'joomla' || config.CLUB_SITE_TOKEN, {
    path: ['CLUB_SITE_TOKEN'],
    error: 'is required when CLUB_SITE_TYPE is joomla',
  })
  .refine((config) => Boolean(config.ANDROID_PACKAGE_NAME) === config.ANDROID_CERT_FINGERPRINTS.length > 0, {
    path: ['ANDROID_CERT_FINGERPRINTS'],
    error: 'must be set together with ANDROID_PACKAGE_NAME',
  })

export type Config = z.output<typeof configSchema>

/** Parses environment variables, treating an empty one as unset; the error names every invalid variable. */
export const parseConfig = (environment: Record<string, string | undefined>): Config => {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const result = configSchema.safeParse(variables)
  if (!result.success) {
    const problems = result.error.issues.map((issue) => {
      const name = String(issue.path[0])
      return `${name} ${name in variables ? issue.message : 'is required'}`
    })
    throw new Error(`Invalid configuration: ${problems.join('; ')}`)
  }
  return result.data
}
