import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

const presentToast = (type: 'success' | 'error', text: string): void => {
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 6000 : 2500 })
  AccessibilityInfo.announceForAccessibility(text)
}

/** Confirms a completed action. */
export const showToast = (text: string): void => presentToast('success', text)

/** Reports a failed action. */
export const showErrorToast = (text: string): void => presentToast('error', text)
