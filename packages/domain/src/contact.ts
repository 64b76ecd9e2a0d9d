import { parsePhoneNumberFromString } from 'libphonenumber-js'
import { z } from 'zod'
import { normalizeTypedCode, normalizeTypedValue } from './typedText'

export const CONTACT_METHODS = ['email', 'phone', 'message'] as const
export type ContactMethod = (typeof CONTACT_METHODS)[number]

export interface Contact {
  contactMethod: ContactMethod
  /** An e-mail address, or a telephone number in E.164 form. */
  contactValue: string
}

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.'
const PHONE_MESSAGE = 'Enter a phone number, like 07700 900123.'

const UK_PREFIX = '+44'
// Ten digits, or nine for 0800 numbers and some 01 areas, but never the 011x and 01x1 cities.
const UK_NUMBER_PATTERN = /^\+44([1-357-9]\d{9}|(1[2-9][02-9]|800)\d{6})$/
const UK_MOBILE_PATTERN = /^\+447([1-57-9]\d{2}|624)\d{6}$/

const URL_SCHEMES: Record<ContactMethod, string> = { email: 'mailto', phone: 'tel', message: 'sms' }

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite(normalizeTypedValue)
  // A phone's keyboard may type the apostrophe of o'neil@example.com as a curly one.
  .overwrite((email) => email.replace(/’/g, "'"))
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE))

const parseE164Number = (text: string): string | null => {
  const digits = normalizeTypedCode(text).replace(/[()]/g, '')
  // Extraction would drop a mistyped last character and accept the shorter number.
  const phoneNumber = parsePhoneNumberFromString(digits, { defaultCountry: 'GB', extract: false })
  // isValid() depends on allocation tables that go out of date, so only the length is checked.
  return phoneNumber?.isPossible() && !phoneNumber.ext ? phoneNumber.number : null
}

export const phoneNumberSchema = z
  .string(PHONE_MESSAGE)
  .transform(parseE164Number)
  .pipe(z.string(PHONE_MESSAGE))
  .refine((number) => !number.startsWith(UK_PREFIX) || UK_NUMBER_PATTERN.test(number), {
    error: PHONE_MESSAGE,
    abort: true,
  })

export const mobileNumberSchema = phoneNumberSchema.refine(
  (number) => !number.startsWith(UK_PREFIX) || UK_MOBILE_PATTERN.test(number),
  'Text messages need a mobile number, like 07700 900123.',
)

/** Builds the `mailto:`, `tel:` or `sms:` URL for a validated contact. */
export const buildContactUrl = ({ contactMethod, contactValue }: Contact): string =>
  `${URL_SCHEMES[contactMethod]}:${contactValue}`

/** Formats a contact for display, with UK numbers in national form. */
export const formatContact = ({ contactMethod, contactValue }: Contact): string => {
  const phoneNumber = contactMethod === 'email' ? undefined : parsePhoneNumberFromString(contactValue)
  return phoneNumber?.format(contactValue.startsWith(UK_PREFIX) ? 'NATIONAL' : 'INTERNATIONAL') ?? contactValue
}
