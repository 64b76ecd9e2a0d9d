import { zodResolver } from '@hookform/resolvers/zod'
import { onboardingSchema } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { DISPLAY_NAME_INPUT_PROPS } from '../components/account/displayNameInput'
import PageLink from '../components/account/PageLink'
import AppText from '../components/common/AppText'
import RowGroup from '../components/common/RowGroup'
import SubmitButton from '../components/forms/SubmitButton'
import SwitchField from '../components/forms/SwitchField'
import TextField from '../components/forms/TextField'
import FormScreen from '../components/layout/FormScreen'
import { useDiscardGuard } from '../hooks/useDiscardGuard'
import { useFormSubmission } from '../hooks/useFormSubmission'
import { translateText } from '../lang/i18n'
import * as ProfileService from '../services/ProfileService'

/** Takes a new member's display name and acceptance of the terms. */
const OnboardingScreen = (): ReactElement => {
  const form = useForm({
    resolver: zodResolver(onboardingSchema),
    defaultValues: { displayName: '', termsAccepted: false },
  })
  const closeScreen = useDiscardGuard(form.formState.isDirty)
  const submission = useFormSubmission(form, (update) => ProfileService.updateProfile(update).then(closeScreen))

  return (
    <FormScreen>
      <AppText>{translateText('profile.onboardingIntroduction')}</AppText>
      <TextField control={form.control} name="displayName" {...DISPLAY_NAME_INPUT_PROPS} returnKeyType="done" />
      <RowGroup>
        <PageLink page="terms" />
        <PageLink page="privacy" />
      </RowGroup>
      <SwitchField control={form.control} name="termsAccepted" label={translateText('profile.acceptTerms')} />
      <SubmitButton label={translateText('common.continue')} submission={submission} />
    </FormScreen>
  )
}

export default OnboardingScreen
