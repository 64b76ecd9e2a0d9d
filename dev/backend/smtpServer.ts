import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import type { MailMessage } from '@teledial/backend/src/gateways/mailGateway'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

interface LocalSmtpServer {
  url: string
  stop: () => Promise<void>
}

/** Starts an SMTP server on a free loopback port that passes each message to `onMessage` and relays nothing. */
export const startSmtpServer = async (onMessage: (message: MailMessage) => void): Promise<LocalSmtpServer> => {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMessage({ to: envelope.rcptTo.map(({ address }) => address).join(', '), subject, text })
        callback()
      }, callback)
    },
  })
  // A client that is killed during a delivery would otherwise end this process.
  smtpServer.on('error', () => undefined)
  const listener = smtpServer.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  }
}
