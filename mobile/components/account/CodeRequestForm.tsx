import { zodResolver } from '@hookform/resolvers/zod'
import { codeRequestSchema } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useFormSubmission } from '../../hooks/useFormSubmission'
import { translateText } from '../../lang/i18n'
import * as AuthService from '../../services/AuthService'
import AppText from '../common/AppText'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'

interface CodeRequestFormProps {
  initialEmail: string
  onCodeSent: (email: string) => void
}

/** The first step of sign-in, which mails a code. */
const CodeRequestForm = ({ initialEmail, onCodeSent }: CodeRequestFormProps): ReactElement => {
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email: initialEmail } })
  const submission = useFormSubmission(form, async (request) => {
    await AuthService.requestCode(request)
    onCodeSent(request.email)
  })

  return (
    <>
      <AppText>{translateText('signIn.introduction')}</AppText>
      <TextField
        control={form.control}
        name="email"
        label={translateText('signIn.email')}
        hint={translateText('signIn.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={translateText('signIn.sendCode')} submission={submission} requiresNetwork={false} />
    </>
  )
}

export default CodeRequestForm
