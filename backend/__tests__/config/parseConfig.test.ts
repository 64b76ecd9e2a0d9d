import { parseConfig } from '../../src/config/env.config'

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://teledial:password@database.example/teledial',
  PUBLIC_URL: 'https://teledial.example/',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example',
  MAIL_FROM: 'Teledial <no-reply@teledial.example>',
  SUPPORT_EMAIL: 'support@teledial.example',
  MEDIA_DIRECTORY: '/var/lib/teledial',
  TRUST_PROXY_HOPS: '1',
}
const FINGERPRINT = Array(32).fill('AB').join(':')
const SHARED_DEBUG_FINGERPRINT =
  'fa:c6:17:45:dc:09:03:78:6f:b9:ed:e6:2a:96:2b:39:9f:73:48:f0:bb:6f:89:9b:83:32:66:75:91:03:3b:9c'

const parseVariables = (variables) => parseConfig({ ...REQUIRED_VARIABLES, ...variables })

describe('parseConfig', () => {
  it('needs only the required variables', () => {
    expect(parseVariables({})).toMatchObject({ PUBLIC_URL: 'https://teledial.example', TRUST_PROXY_HOPS: 1 })
  })

  it('treats an empty variable as unset', () => {
    expect(parseVariables({ PORT: '', CLUB_SITE_TYPE: '' })).toEqual(parseVariables({}))
  })

  it('reads a list of fingerprints in any letter case', () => {
    const config = parseVariables({
      ANDROID_PACKAGE_NAME: 'example.teledial',
      ANDROID_CERT_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
    })

    expect(config.ANDROID_CERT_FINGERPRINTS).toEqual([FINGERPRINT, FINGERPRINT])
  })

  it.each(Object.keys(REQUIRED_VARIABLES))('names %s among all the missing variables', (name) => {
    expect(() => parseConfig({})).toThrow(`${name} is required`)
  })

  it.each([
    ['DATABASE_URL', 'mysql://database.example/teledial'],
    ['PUBLIC_URL', 'teledial.example'],
    ['PUBLIC_URL', 'https://teledial.example/app'],
    ['AUTH_SECRET', 'x'.repeat(31)],
    ['SMTP_URL', 'https://mail.example'],
    ['MAIL_FROM', 'Teledial'],
    ['SUPPORT_EMAIL', 'support'],
    ['TRUST_PROXY_HOPS', 'true'],
    ['PORT', '65536'],
    ['CLUB_SITE_TYPE', 'drupal'],
    ['IOS_APP_ID', 'example.teledial'],
    ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ])('names %s, without its value, when it is %s', (name, value) => {
    const parseInvalidValue = () => parseVariables({ [name]: value })

    expect(parseInvalidValue).toThrow(name)
    expect(parseInvalidValue).not.toThrow(value)
  })

  it.each([
    ['CLUB_SITE_URL', { CLUB_SITE_TYPE: 'wordpress' }],
    ['CLUB_SITE_TYPE', { CLUB_SITE_URL: 'https://club.example' }],
    ['CLUB_SITE_TOKEN', { CLUB_SITE_TYPE: 'joomla', CLUB_SITE_URL: 'https://club.example' }],
    ['ANDROID_CERT_FINGERPRINTS', { ANDROID_PACKAGE_NAME: 'example.teledial' }],
    ['ANDROID_PACKAGE_NAME', { ANDROID_CERT_FINGERPRINTS: FINGERPRINT }],
  ])('asks for %s when a variable that needs it is set', (name, variables) => {
    expect(() => parseVariables(variables)).toThrow(name)
  })

  it('refuses the debug certificate that every Expo project shares', () => {
    const variables = { ANDROID_PACKAGE_NAME: 'example.teledial', ANDROID_CERT_FINGERPRINTS: SHARED_DEBUG_FINGERPRINT }

    expect(() => parseVariables(variables)).toThrow('must not list the shared debug certificate')
  })
})
