import { fork } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import path from 'node:path'

/** The backend's own origin. The app reaches it only through the proxy in network.ts. */
export let backendUrl

const replies = new EventEmitter()
let backendProcess
let backendExit

/** Starts the real backend, with its job runner, in a child process on a temporary database. */
export const startBackend = async (publicUrl) => {
  backendProcess = fork(path.join(__dirname, 'backendProcess.ts'), [publicUrl], { execArgv: ['--require', 'tsx/cjs'] })
  backendExit = once(backendProcess, 'exit')
  const [message] = await Promise.race([once(backendProcess, 'message'), backendExit])
  if (!message?.port) {
    throw new Error(`The backend exited during start-up: exitCode=${backendProcess.exitCode}`)
  }
  backendUrl = `http://127.0.0.1:${message.port}`
  backendProcess.on('message', (reply) => replies.emit(reply.commandId, reply))
}

/** Waits until the backend has dropped its database and exited. */
export const stopBackend = async () => {
  backendProcess.disconnect()
  await backendExit
}

/** Runs one of the commands in backendProcess.ts and returns its result. */
export const runCommand = async (name, ...parameters) => {
  const commandId = randomUUID()
  backendProcess.send({ commandId, name, parameters })
  const [{ result, errorMessage }] = await once(replies, commandId)
  if (errorMessage) {
    throw new Error(`Backend command failed: name=${name}, error=${errorMessage}`)
  }
  return result
}

/** Runs SQL, as an editor does in the database console, and returns its rows. */
export const runSql = (statement, values = []) => runCommand('runSql', statement, values)

/** Returns the code in the latest message that the SMTP server received for `email`. */
export const readMailedCode = async (email) =>
  (await runCommand('listSentMail')).findLast(({ to }) => to === email).text.match(/\d{6}/)[0]

/** Leaves only the catalogue and our own articles, as on a new server. */
export const resetBackend = async () => {
  await runCommand('selectPushGateway', 'fake')
  await runSql(`
    delete from reports;
    delete from cars;
    delete from uploads;
    delete from profiles;
    delete from auth_users;
    delete from events;
    delete from adverts;
    delete from rate_limits;
    delete from articles where origin = 'clubSite'`)
}
