import { createTransport } from 'nodemailer'

// Applies to each phase of a delivery, so that a hung server fails inside the app's 15-second request timeout.
const SMTP_TIMEOUT_MS = 6000

export interface MailMessage {
  to: string
  subject: string
  text: string
}

export interface MailGateway {
  sendMail: (message: MailMessage) => Promise<void>
}

/** Creates a gateway that sends plain-text mail through the SMTP server at `smtpUrl`. */
export const createSmtpMailGateway = (smtpUrl: string, from: string): MailGateway => {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })

  return {
    sendMail: async (message) => {
      await transport.sendMail({ ...message, from }).catch((error: { code?: string; responseCode?: number }) => {
        // The original message can quote the recipient's address, which must stay out of the logs.
        throw new Error(`SMTP delivery failed: code=${error.code}, responseCode=${error.responseCode}`)
      })
    },
  }
}
