import type { ReactElement, ReactNode } from 'react'
import { AutocompleteDropdownContextProvider } from 'react-native-autocomplete-dropdown'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useContentStyle } from '../../hooks/useContentStyle'
import OfflineBar from './OfflineBar'

// Keeps the helper line under the focused field above the keyboard too.
const KEYBOARD_CLEARANCE = 72

interface FormScreenProps {
  children: ReactNode
}

/** The layout of a form, which scrolls the focused field above the keyboard and never shows an advert. */
const FormScreen = ({ children }: FormScreenProps): ReactElement => (
  <AutocompleteDropdownContextProvider>
    <OfflineBar />
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    >
      {children}
    </KeyboardAwareScrollView>
  </AutocompleteDropdownContextProvider>
)

export default FormScreen
