import { create } from 'zustand'

interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
}

interface ConfirmationState {
  /** Stays set after closing, so that the dialog keeps its text while it fades out. */
  confirmation: Confirmation | null
  isOpen: boolean
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ confirmation: null, isOpen: false }))

/** Opens the dialog that confirms a destructive action. */
export const requestConfirmation = (confirmation: Confirmation): void =>
  useConfirmationStore.setState({ confirmation, isOpen: true })

/** Closes the dialog without running its action. */
export const cancelConfirmation = (): void => useConfirmationStore.setState({ isOpen: false })

/** Closes the dialog and runs its action, at most once. */
export const acceptConfirmation = (): void => {
  const { confirmation, isOpen } = useConfirmationStore.getState()
  if (isOpen) {
    useConfirmationStore.setState({ isOpen: false })
    confirmation?.onConfirm()
  }
}
