import { type ReactElement, type ReactNode, useEffect } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'
import { SPACING, TEXT_VARIANTS } from '../../config/theme.config'

interface AppDialogProps {
  isOpen: boolean
  title: string
  onClose: () => void
  children: ReactNode
}

/** A modal dialog whose content scrolls when it is taller than the screen. */
const AppDialog = ({ isOpen, title, onClose, children }: AppDialogProps): ReactElement => {
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss()
    }
  }, [isOpen])

  return (
    <Portal>
      <Dialog visible={isOpen} onDismiss={onClose} style={styles.dialog}>
        <Dialog.Title style={TEXT_VARIANTS.heading}>{title}</Dialog.Title>
        <ScrollView>
          <View style={styles.content}>{children}</View>
        </ScrollView>
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
})

export default AppDialog
