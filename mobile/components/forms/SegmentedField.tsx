import type { ReactElement } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import Field from './Field'
import SegmentedControl, { type Segment } from './SegmentedControl'
import type { FieldBinding } from './types'

interface SegmentedFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string
  segments: Segment<string | null>[]
}

/** A segmented control bound to a form value. */
const SegmentedField = <Values extends FieldValues, Output>({
  label,
  segments,
  ...binding
}: SegmentedFieldProps<Values, Output>): ReactElement => {
  const { field, fieldState } = useController(binding)
  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <SegmentedControl label={label} segments={segments} value={field.value} onChange={field.onChange} />
    </Field>
  )
}

export default SegmentedField
