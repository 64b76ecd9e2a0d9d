import type { TranslationPath, TranslationValues } from '@teledial/domain'
import { I18n } from 'i18n-js'
import { en } from './en'

export type TextKey = TranslationPath<typeof en>

const i18n = new I18n({ en })

/** Returns the user-facing text for `key` with its placeholders filled from `values`. */
export const translateText = (key: TextKey, values?: TranslationValues): string => i18n.t(key, values)
