import { useMutation } from '@tanstack/react-query'
import type { confirmations } from '../lang/en/confirmations'
import { translateText } from '../lang/i18n'
import { requestConfirmation } from '../stores/confirmationStore'
import { showToast } from '../utils/toasts'

interface ConfirmedAction {
  isBusy: boolean
  onPress: () => void
}

/** Returns button props that ask the question `name`, then call `runAction` and report its outcome in a toast. */
export const useConfirmedAction = (
  name: keyof typeof confirmations,
  runAction: () => Promise<unknown>,
): ConfirmedAction => {
  const mutation = useMutation({ mutationFn: runAction, onSuccess: () => showToast(translateText(`${name}.done`)) })
  return {
    isBusy: mutation.isPending,
    onPress: () =>
      requestConfirmation({
        title: translateText(`${name}.title`),
        message: translateText(`${name}.message`),
        confirmLabel: translateText(`${name}.confirm`),
        onConfirm: mutation.mutate,
      }),
  }
}
