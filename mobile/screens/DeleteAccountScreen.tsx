import { zodResolver } from '@hookform/resolvers/zod'
import { accountDeletionSchema } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import AppText from '../components/common/AppText'
import Notice from '../components/common/Notice'
import SubmitButton from '../components/forms/SubmitButton'
import TextField from '../components/forms/TextField'
import FormScreen from '../components/layout/FormScreen'
import { useFormSubmission } from '../hooks/useFormSubmission'
import { translateText } from '../lang/i18n'
import * as ProfileService from '../services/ProfileService'
import { showToast } from '../utils/toasts'

/** Deletes the account once the member types DELETE. */
const DeleteAccountScreen = (): ReactElement => {
  const form = useForm({ resolver: zodResolver(accountDeletionSchema), defaultValues: { confirmation: '' } })
  const submission = useFormSubmission(form, async (input) => {
    await ProfileService.deleteAccount(input)
    showToast(translateText('accountDeletion.done'))
  })

  return (
    <FormScreen>
      <AppText>{translateText('accountDeletion.explanation')}</AppText>
      <Notice message={translateText('accountDeletion.exportHint')} />
      <TextField
        control={form.control}
        name="confirmation"
        label={translateText('accountDeletion.confirmation')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SubmitButton variant="destructive" label={translateText('accountDeletion.submit')} submission={submission} />
    </FormScreen>
  )
}

export default DeleteAccountScreen
