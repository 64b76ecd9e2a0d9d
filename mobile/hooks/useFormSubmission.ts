import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'
import { ApiError } from '../utils/errors'
import { useSingleMutation } from './useSingleMutation'

export interface FormSubmission {
  submitForm: () => void
  isSubmitting: boolean
  hasFieldErrors: boolean
  /** The last submission's failure, unless it is shown at a field. */
  error: Error | null
}

/** Validates a form and passes its parsed values to `saveValues`. The server's field messages go to their fields. */
export const useFormSubmission = <Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<void> | void,
): FormSubmission => {
  const listFieldErrors = (error: Error | null): [name: string, message: string][] =>
    Object.entries(error instanceof ApiError ? error.fieldErrors : {}).filter(([name]) => name in form.getValues())

  const { runMutation, isIdle, isPending, error } = useSingleMutation({
    mutationFn: () => form.handleSubmit(saveValues)(),
    onError: (failure) => {
      for (const [name, message] of listFieldErrors(failure)) {
        form.setError(name as Path<Values>, { message }, { shouldFocus: true })
      }
    },
  })

  return {
    submitForm: runMutation,
    isSubmitting: isPending,
    hasFieldErrors: !isIdle && Object.keys(form.formState.errors).length > 0,
    error: listFieldErrors(error).length === 0 ? error : null,
  }
}
