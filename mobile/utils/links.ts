import * as WebBrowser from 'expo-web-browser'
import { Linking } from 'react-native'
import { translateText } from '../lang/i18n'
import { showErrorToast } from './toasts'

/** Opens a web link in the in-app browser, or a `mailto:`, `tel:` or `sms:` link in its app. Ignores other schemes. */
export const openLink = async (url: string): Promise<void> => {
  try {
    if (/^https?:/i.test(url)) {
      await WebBrowser.openBrowserAsync(url)
    } else if (/^(mailto|tel|sms):/i.test(url)) {
      await Linking.openURL(url)
    }
  } catch {
    showErrorToast(translateText('errors.linkFailed'))
  }
}
