/** Settings shared by the Jest projects that run in plain Node. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
  // These dependencies of sanitize-html ship only as ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!(.*/)?(htmlparser2|domhandler|domutils|domelementtype|dom-serializer|entities)/)',
  ],
}
