import { zodResolver } from '@hookform/resolvers/zod'
import { type Model, viewingInputSchema } from '@teledial/domain'
import type { ReactElement } from 'react'
import { FormProvider, type Resolver, useForm } from 'react-hook-form'
import type { z } from 'zod'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useFormSubmission } from '../../hooks/useFormSubmission'
import { translateText } from '../../lang/i18n'
import type { ViewingEditorParams } from '../../navigation/types'
import type { ViewingDetails } from '../../stores/viewingStore'
import { selectYearSchema } from '../../utils/yearSchema'
import ModelFields from '../catalogue/ModelFields'
import SubmitButton from '../forms/SubmitButton'
import TextField from '../forms/TextField'

type ViewingResolver = Resolver<z.input<typeof viewingInputSchema>, unknown, z.output<typeof viewingInputSchema>>

interface ViewingFormProps {
  models: Model[]
  initialValues: ViewingEditorParams
  submitLabel: string
  /** Called after the form has closed its screen. */
  onSubmit: (details: ViewingDetails) => void
}

/** Takes the car that a viewing is for, which decides its checklist. */
const ViewingForm = ({ models, initialValues, submitLabel, onSubmit }: ViewingFormProps): ReactElement => {
  const { modelId = '', year = '', transmission = null, label = '' } = initialValues
  const findModel = (id: string): Model | undefined => models.find((model) => model.id === id)
  const resolver: ViewingResolver = (values, context, options) =>
    zodResolver(viewingInputSchema.extend({ year: selectYearSchema(findModel(values.modelId)) }))(
      values,
      context,
      options,
    )

  const form = useForm({ resolver, defaultValues: { modelId, year: String(year), transmission, label } })
  const closeScreen = useDiscardGuard(form.formState.isDirty)
  const submission = useFormSubmission(form, ({ modelId: chosenModelId, ...details }) => {
    const model = findModel(chosenModelId)
    if (model) {
      closeScreen()
      onSubmit({ ...details, modelSlug: model.slug, modelName: model.name })
    }
  })

  return (
    <FormProvider {...form}>
      <ModelFields models={models} />
      <TextField
        control={form.control}
        name="label"
        label={translateText('viewings.label')}
        hint={translateText('viewings.labelHint')}
        returnKeyType="done"
      />
      <SubmitButton label={submitLabel} submission={submission} requiresNetwork={false} />
    </FormProvider>
  )
}

export default ViewingForm
