import { createTransport } from 'nodemailer'

// Shorter than the app's 15-second request timeout.
const DELIVERY_TIMEOUT_MS = 10_000

export interface MailMessage {
  to: string
  subject: string
  text: string
}

export interface MailGateway {
  sendMail: (message: MailMessage) => Promise<void>
}

/** Creates a gateway that sends plain-text mail through the SMTP server at `smtpUrl`. */
export const createSmtpMailGateway = (
  smtpUrl: string,
  from: string,
  deliveryTimeoutMs: number = DELIVERY_TIMEOUT_MS,
): MailGateway => {
  const transport = createTransport(smtpUrl)

  return {
    sendMail: async (message) => {
      // The signal limits the whole delivery, whereas nodemailer's timeout options restart with each phase or reply.
      const signal = AbortSignal.timeout(deliveryTimeoutMs)
      await transport
        .sendMail({ ...message, from, signal })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The original message can quote the recipient's address, which must stay out of the logs.
          throw new Error(`SMTP delivery failed: code=${error.code}, responseCode=${error.responseCode}`)
        })
    },
  }
}
