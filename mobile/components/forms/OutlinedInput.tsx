import type { ReactElement, Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { KeyboardController } from 'react-native-keyboard-controller'
import { useTheme } from '../../hooks/useTheme'
import Field, { type FieldProps } from './Field'
import { useInputStyles } from './inputStyles'

export interface OutlinedInputProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>
}

const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
}

/** A labelled text input. Unless it is multiline or sets `returnKeyType`, its return key moves to the next field. */
const OutlinedInput = ({ label, hint, errorMessage, ...inputProps }: OutlinedInputProps): ReactElement => {
  const styles = useInputStyles()
  const { colors } = useTheme()
  const { multiline, returnKeyType } = inputProps

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        autoComplete="off"
        placeholderTextColor={colors.textSecondary}
        {...(!multiline && !returnKeyType && NEXT_FIELD_PROPS)}
        {...inputProps}
        style={[styles.outline, styles.text, multiline && styles.multiline, Boolean(errorMessage) && styles.invalid]}
      />
    </Field>
  )
}

export default OutlinedInput
