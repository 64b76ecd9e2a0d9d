// The soft hyphen, zero-width characters and direction marks, which phones and web pages add to copied text.
const INVISIBLE_PATTERN = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g

/** Trims a typed or pasted value, removes invisible characters, and converts full-width forms and dashes to ASCII. */
export const normalizeTypedValue = (text: string): string =>
  text.normalize('NFKC').replace(INVISIBLE_PATTERN, '').replace(DASH_PATTERN, '-').trim()

/** Normalizes a typed code and removes the spaces and hyphens that group its characters. */
export const normalizeTypedCode = (text: string): string => normalizeTypedValue(text).replace(/[\s-]/g, '')
