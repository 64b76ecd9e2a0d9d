const { availableParallelism } = require('node:os')
const path = require('node:path')

const PLATFORMS = ['ios', 'android']

// These packages ship code that Jest cannot run without Babel.
const NODE_ESM_PACKAGES = 'htmlparser2|domhandler|domutils|domelementtype|dom-serializer|entities'
const NATIVE_PACKAGES = '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation'

/** A project whose tests are in `<directory>/__tests__` and run in plain Node. */
const createNodeProject = (directory) => ({
  displayName: directory,
  testEnvironment: 'node',
  transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${NODE_ESM_PACKAGES})/)`],
  testMatch: [`<rootDir>/${directory}/__tests__/**/*.test.ts`],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
})

/** One project per platform for tests that run the phone app's code under jest-expo. */
const createNativeProjects = (directory, settings) =>
  PLATFORMS.map((platform) => ({
    displayName: `${directory} (${platform})`,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, directory),
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: [`/node_modules/(?!${NATIVE_PACKAGES})`],
    moduleNameMapper: {
      // The React Native build of axios needs XMLHttpRequest, which Jest lacks.
      '^axios$': require.resolve('axios'),
      // Metro loads this library's src/, which behaves differently from lib/ under React 19.
      '^react-native-render-html$': require.resolve('react-native-render-html/src/index.ts'),
    },
    ...settings,
  }))

module.exports = {
  projects: [
    createNodeProject('packages/domain'),
    createNodeProject('backend'),
    createNodeProject('e2e/builds'),
    ...createNativeProjects('mobile'),
    ...createNativeProjects('e2e', {
      testEnvironment: '<rootDir>/support/environment.js',
      setupFilesAfterEnv: ['<rootDir>/support/nativeModules.ts', '<rootDir>/support/lifecycle.ts'],
    }),
  ],
  // Each worker also runs servers and holds database connections.
  maxWorkers: Math.min(availableParallelism(), 3),
  testTimeout: 30_000,
  // A worker's memory grows with each test file that loads the whole app, so a large worker is restarted.
  workerIdleMemoryLimit: '700MB',
}
