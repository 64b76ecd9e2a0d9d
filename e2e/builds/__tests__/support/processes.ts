import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

export const ROOT_DIRECTORY = path.join(__dirname, '../../../..')

/** Starts a root npm script in its own process group, as a terminal would, and records its output. */
export const startNpmScript = (scriptName, variables) => {
  const child = spawn('npm', ['run', '--silent', scriptName], {
    cwd: ROOT_DIRECTORY,
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...variables },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text
      child.emit('output')
    })
  }
  // 'close' waits for every process that holds the pipes, so it also proves that no child is left running.
  const completion = once(child, 'close').then(([exitCode]) => ({ exitCode, output }))

  const waitForOutput = async (pattern) => {
    while (!pattern.test(output)) {
      const hasExited = await Promise.race([once(child, 'output').then(() => false), completion.then(() => true)])
      if (hasExited) {
        throw new Error(`npm run ${scriptName} exited before printing ${pattern}:\n${output}`)
      }
    }
    return output.match(pattern)
  }

  /** Sends what Ctrl-C sends. */
  const interruptScript = () => {
    if (child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid, 'SIGINT')
    }
    return completion
  }

  return { completion, waitForOutput, interruptScript }
}

/** Runs a root npm script to its end, and throws if it fails. */
export const runNpmScript = async (scriptName, variables) => {
  const { exitCode, output } = await startNpmScript(scriptName, variables).completion
  if (exitCode !== 0) {
    throw new Error(`npm run ${scriptName} failed with exitCode=${exitCode}:\n${output}`)
  }
}
