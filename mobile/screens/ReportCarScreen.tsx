import { zodResolver } from '@hookform/resolvers/zod'
import { MAX_REPORT_REASON_LENGTH, type ReportInput, reportSchema } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import AppText from '../components/common/AppText'
import SubmitButton from '../components/forms/SubmitButton'
import TextField from '../components/forms/TextField'
import FormScreen from '../components/layout/FormScreen'
import { useDiscardGuard } from '../hooks/useDiscardGuard'
import { useFormSubmission } from '../hooks/useFormSubmission'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'
import * as ModerationService from '../services/ModerationService'
import { showToast } from '../utils/toasts'

/** Sends a report about a car to the club's editors. */
const ReportCarScreen = ({ route }: ScreenProps<'ReportCar'>): ReactElement => {
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { reason: '' } })
  const closeScreen = useDiscardGuard(form.formState.isDirty)
  const submission = useFormSubmission(form, async (report: ReportInput) => {
    await ModerationService.reportCar(route.params.carId, report)
    showToast(translateText('moderation.reportSent'))
    closeScreen()
  })

  return (
    <FormScreen>
      <AppText>{translateText('moderation.reportIntroduction')}</AppText>
      <TextField
        control={form.control}
        name="reason"
        label={translateText('moderation.reason')}
        hint={translateText('moderation.reasonHint', { limit: MAX_REPORT_REASON_LENGTH })}
        multiline
      />
      <SubmitButton label={translateText('moderation.sendReport')} submission={submission} />
    </FormScreen>
  )
}

export default ReportCarScreen
