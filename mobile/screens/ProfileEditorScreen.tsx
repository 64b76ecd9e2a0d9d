import { zodResolver } from '@hookform/resolvers/zod'
import { profileDetailsSchema } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { DISPLAY_NAME_INPUT_PROPS } from '../components/account/displayNameInput'
import SubmitButton from '../components/forms/SubmitButton'
import TextField from '../components/forms/TextField'
import FormScreen from '../components/layout/FormScreen'
import { useDiscardGuard } from '../hooks/useDiscardGuard'
import { useFormSubmission } from '../hooks/useFormSubmission'
import { useProfile } from '../hooks/useProfile'
import { translateText } from '../lang/i18n'
import * as ProfileService from '../services/ProfileService'

/** Edits the display name and region. */
const ProfileEditorScreen = (): ReactElement => {
  const profile = useProfile()
  const form = useForm({
    resolver: zodResolver(profileDetailsSchema),
    defaultValues: { displayName: profile?.displayName ?? '', region: profile?.region ?? '' },
  })
  const closeScreen = useDiscardGuard(form.formState.isDirty)
  const submission = useFormSubmission(form, (update) => ProfileService.updateProfile(update).then(closeScreen))

  return (
    <FormScreen>
      <TextField control={form.control} name="displayName" {...DISPLAY_NAME_INPUT_PROPS} />
      <TextField
        control={form.control}
        name="region"
        label={translateText('profile.region')}
        hint={translateText('profile.regionHint')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={translateText('common.save')} submission={submission} />
    </FormScreen>
  )
}

export default ProfileEditorScreen
