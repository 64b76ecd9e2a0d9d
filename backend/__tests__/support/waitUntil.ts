import { setTimeout } from 'node:timers/promises'

const TIMEOUT_MS = 20_000
const POLL_INTERVAL_MS = 10

/** Polls until `checkCondition` returns a truthy value, and returns that value. */
export const waitUntil = async (checkCondition) => {
  const deadline = Date.now() + TIMEOUT_MS
  while (Date.now() < deadline) {
    const result = await checkCondition()
    if (result) {
      return result
    }
    await setTimeout(POLL_INTERVAL_MS)
  }
  throw new Error(`Condition is still false after ${TIMEOUT_MS} ms: ${checkCondition}`)
}
