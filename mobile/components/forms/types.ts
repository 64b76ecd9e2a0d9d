import type { Control, FieldValues, Path } from 'react-hook-form'

/** The props that bind a field component to one value of a form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: Path<Values>
}
