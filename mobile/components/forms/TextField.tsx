import type { ReactElement } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import OutlinedInput, { type OutlinedInputProps } from './OutlinedInput'
import type { FieldBinding } from './types'

/** A text input bound to a form value. Typing re-renders only this field. */
const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldBinding<Values, Output> & OutlinedInputProps): ReactElement => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })

  return (
    <OutlinedInput
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error?.message}
    />
  )
}

export default TextField
