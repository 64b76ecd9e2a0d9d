import { createHash, createHmac } from 'node:crypto'

/** Computes the SHA-256 digest of a high-entropy secret such as a session token. */
export const computeSha256 = (text: string): string => createHash('sha256').update(text).digest('base64url')

/** Computes a keyed digest of a guessable value such as a sign-in code or an address. */
export const computeHmac = (secret: string, text: string): string =>
  createHmac('sha256', secret).update(text).digest('base64url')
