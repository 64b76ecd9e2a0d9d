// The soft hyphen, zero-width spaces, fillers and direction marks, which phones and web pages add to copied text.
const INVISIBLE_PATTERN = /[\u00AD\u061C\u115F\u1160\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u3164\uFEFF\uFFA0]/g
const JOINER_PATTERN = /\u200C|\u200D/g
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g

/** Removes invisible characters, except the joiners that emoji and some scripts need. */
export const removeInvisibleCharacters = (text: string): string => text.replace(INVISIBLE_PATTERN, '')

/** Trims a typed or pasted value, removes invisible characters, and converts full-width forms and dashes to ASCII. */
export const normalizeTypedValue = (text: string): string =>
  removeInvisibleCharacters(text).normalize('NFKC').replace(JOINER_PATTERN, '').replace(DASH_PATTERN, '-').trim()

/** Normalizes a typed code and removes the spaces and hyphens that group its characters. */
export const normalizeTypedCode = (text: string): string => normalizeTypedValue(text).replace(/[\s-]/g, '')
