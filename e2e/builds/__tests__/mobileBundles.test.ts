import { execFile } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { ROOT_DIRECTORY } from './support/processes'

const BUILD_TIMEOUT_MS = 900_000
const API_URL = 'https://api.club.example'

let temporaryDirectory
let outputDirectory

const runBuild = (variables) =>
  // Each '--' passes the option through one `npm run`: the root's, then the workspace's.
  promisify(execFile)('npm', ['run', 'build:mobile', '--', '--', '--output-dir', outputDirectory], {
    cwd: ROOT_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      // The build clears Metro's cache, which is in TMPDIR and may be in use by another test.
      TMPDIR: temporaryDirectory,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...variables,
    },
  })

const readOutputFile = (relativePath) => fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8')

beforeAll(async () => {
  temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'teledial-bundles-'))
  outputDirectory = path.join(temporaryDirectory, 'dist')
  await runBuild({ EXPO_PUBLIC_API_URL: API_URL })
}, BUILD_TIMEOUT_MS)

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }))

it('stops and names EXPO_PUBLIC_API_URL when it is not set', async () => {
  await expect(runBuild({})).rejects.toThrow('Set EXPO_PUBLIC_API_URL')
})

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
