module.exports = {
  projects: ['<rootDir>/packages/domain', '<rootDir>/backend'],
  testTimeout: 30_000,
}
