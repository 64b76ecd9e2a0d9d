const TIMER_APIS = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
]

/** Moves the phone's date forward for the rest of the test. Timers stay real, because requests depend on them. */
export const advanceClock = ({ days = 0, hours = 0 }) =>
  jest.useFakeTimers({ now: Date.now() + (days * 24 + hours) * 3_600_000, advanceTimers: true, doNotFake: TIMER_APIS })
