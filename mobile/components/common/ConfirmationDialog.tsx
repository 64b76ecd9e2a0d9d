import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import { acceptConfirmation, cancelConfirmation, useConfirmationStore } from '../../stores/confirmationStore'
import ActionButton from './ActionButton'
import AppDialog from './AppDialog'
import AppText from './AppText'

/** The dialog that `requestConfirmation` opens. */
const ConfirmationDialog = (): ReactElement | null => {
  const { confirmation, isOpen } = useConfirmationStore()
  if (!confirmation) {
    return null
  }

  const { title, message, confirmLabel, cancelLabel = translateText('common.cancel') } = confirmation
  return (
    <AppDialog isOpen={isOpen} title={title} onClose={cancelConfirmation}>
      <AppText>{message}</AppText>
      <ActionButton variant="destructive" label={confirmLabel} onPress={acceptConfirmation} />
      <ActionButton variant="text" label={cancelLabel} onPress={cancelConfirmation} />
    </AppDialog>
  )
}

export default ConfirmationDialog
