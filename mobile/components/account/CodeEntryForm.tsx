import { zodResolver } from '@hookform/resolvers/zod'
import { codeVerificationSchema, SIGN_IN_CODE_LIFETIME_MINUTES } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useFormSubmission } from '../../hooks/useFormSubmission'
import { useSingleMutation } from '../../hooks/useSingleMutation'
import { translateText } from '../../lang/i18n'
import * as AuthService from '../../services/AuthService'
import { showToast } from '../../utils/toasts'
import ActionButton from '../common/ActionButton'
import AppText from '../common/AppText'
import Column from '../common/Column'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'

interface CodeEntryFormProps {
  email: string
  onChangeEmail: () => void
}

/** The second step of sign-in, which takes the mailed code. */
const CodeEntryForm = ({ email, onChangeEmail }: CodeEntryFormProps): ReactElement => {
  const form = useForm({ resolver: zodResolver(codeVerificationSchema), defaultValues: { email, code: '' } })
  const submission = useFormSubmission(form, AuthService.signInWithCode)
  const resending = useSingleMutation({
    mutationFn: () => AuthService.requestCode({ email }),
    onSuccess: () => {
      form.reset()
      showToast(translateText('signIn.codeResent'))
    },
  })

  return (
    <>
      <AppText>{translateText('signIn.codeSent', { email })}</AppText>
      <TextField
        control={form.control}
        name="code"
        label={translateText('signIn.code')}
        hint={translateText('signIn.codeHint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={translateText('signIn.title')} submission={submission} requiresNetwork={false} />
      <Column>
        <ActionButton
          variant="text"
          label={translateText('signIn.resendCode')}
          isBusy={resending.isPending}
          onPress={resending.runMutation}
        />
        <ActionButton variant="text" label={translateText('signIn.changeEmail')} onPress={onChangeEmail} />
      </Column>
    </>
  )
}

export default CodeEntryForm
