const { testEnvironment } = require('jest-expo/jest-preset')

const ReactNativeEnvironment = require(testEnvironment)

/** Runs the app in a time zone far from the UK's. A test cannot set TZ itself, because its `process.env` is a copy. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  machineTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone

  async setup() {
    await super.setup()
    process.env.TZ = 'America/Los_Angeles'
  }

  async teardown() {
    process.env.TZ = this.machineTimeZone
    await super.teardown()
  }
}
