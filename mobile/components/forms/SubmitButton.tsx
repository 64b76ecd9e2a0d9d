import type { ReactElement } from 'react'
import type { FormSubmission } from '../../hooks/useFormSubmission'
import { translateText } from '../../lang/i18n'
import { getErrorMessage, isRetryableError } from '../../utils/errors'
import ActionButton, { type ActionButtonProps } from '../common/ActionButton'
import Notice from '../common/Notice'

interface SubmitButtonProps extends Omit<ActionButtonProps, 'isBusy' | 'onPress'> {
  submission: FormSubmission
  /** Also points to field errors, which may be off screen. */
  isAfterLongForm?: boolean
}

/** Submits a form, and shows why the last attempt failed, with Retry when repeating it could succeed. */
const SubmitButton = ({ submission, isAfterLongForm, ...buttonProps }: SubmitButtonProps): ReactElement => {
  const { submitForm, isSubmitting, hasFieldErrors, error } = submission
  const retryAction = { label: translateText('common.retry'), onPress: submitForm }

  return (
    <>
      {error && (
        <Notice isError message={getErrorMessage(error)} action={isRetryableError(error) ? retryAction : undefined} />
      )}
      {isAfterLongForm && hasFieldErrors && <Notice isError message={translateText('form.checkFields')} />}
      <ActionButton requiresNetwork {...buttonProps} isBusy={isSubmitting} onPress={submitForm} />
    </>
  )
}

export default SubmitButton
