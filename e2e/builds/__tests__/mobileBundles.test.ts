import fs from 'node:fs'
import path from 'node:path'
import { ROOT_DIRECTORY, runNpmScript } from './support/processes'

const BUILD_TIMEOUT_MS = 900_000
const API_URL = 'https://api.club.example'
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/dist')

const readOutputFile = (relativePath) => fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')

beforeAll(async () => {
  const variables = { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  await runNpmScript('build:mobile', variables)
}, BUILD_TIMEOUT_MS)

describe.each(['ios', 'android'])('%s bundle', (platform) => {
  let code
  let sources
  beforeAll(() => {
    const { bundle: bundlePath } = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform]
    code = readOutputFile(bundlePath)
    sources = JSON.parse(readOutputFile(`${bundlePath}.map`)).sources
  })

  it('has the production entry point', () => {
    expect(sources).toContain('/mobile/index.tsx')
  })

  it('has the address from EXPO_PUBLIC_API_URL', () => {
    expect(code.includes(API_URL)).toBe(true)
  })

  it.each(['/dev/', '/backend/', '/node_modules/react-native-web/', '/node_modules/expo-dev-'])(
    'has no source under %s',
    (pathPrefix) => {
      expect(sources.filter((source) => source.startsWith(pathPrefix))).toEqual([])
    },
  )
})
