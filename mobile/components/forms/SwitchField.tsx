import type { ReactElement } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import Card from '../common/Card'
import SwitchRow from '../common/SwitchRow'
import Field from './Field'
import type { FieldBinding } from './types'

interface SwitchFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string
  hint?: string
}

/** A switch bound to a boolean form value. */
const SwitchField = <Values extends FieldValues, Output>({
  label,
  hint,
  ...binding
}: SwitchFieldProps<Values, Output>): ReactElement => {
  const { field, fieldState } = useController(binding)
  return (
    <Field errorMessage={fieldState.error?.message}>
      <Card isPadded={false}>
        <SwitchRow label={label} hint={hint} isOn={field.value} onChange={field.onChange} />
      </Card>
    </Field>
  )
}

export default SwitchField
