import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { translateText } from '../lang/i18n'
import { requestConfirmation } from '../stores/confirmationStore'

/** Asks before leaving a screen with unsaved changes. Returns a function that closes it without asking. */
export const useDiscardGuard = (hasUnsavedChanges: boolean): (() => void) => {
  const navigation = useNavigation()
  const isClosingRef = useRef(false)

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action)
    if (isClosingRef.current) {
      leaveScreen()
      return
    }
    requestConfirmation({
      title: translateText('form.discardTitle'),
      message: translateText('form.discardMessage'),
      confirmLabel: translateText('form.discard'),
      cancelLabel: translateText('form.keepEditing'),
      onConfirm: leaveScreen,
    })
  })

  return () => {
    isClosingRef.current = true
    // The user can leave while a save is in progress; going back then would close a different screen.
    if (navigation.isFocused()) {
      navigation.goBack()
    }
  }
}
