import { formatYearRange, type Model, searchModels, type Transmission } from '@teledial/domain'
import { type ReactElement, useMemo, useState } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { translateText } from '../../lang/i18n'
import AutocompleteInput from '../forms/AutocompleteInput'
import SegmentedField from '../forms/SegmentedField'
import TextField from '../forms/TextField'

interface ModelFieldValues {
  modelId: string
  year: string
  transmission: Transmission | null
}

interface ModelFieldsProps {
  models: Model[]
}

const GEARBOX_SEGMENTS = [
  { value: 'manual', label: translateText('gearbox.manual') },
  { value: 'auto', label: translateText('gearbox.auto') },
  { value: null, label: translateText('gearbox.unknown') },
]

/** The model, model year and gearbox fields of the enclosing `FormProvider`. */
const ModelFields = ({ models }: ModelFieldsProps): ReactElement => {
  const { control } = useFormContext<ModelFieldValues>()
  const {
    field: { ref, value: modelId, onChange },
    fieldState: { error },
  } = useController({ control, name: 'modelId', rules: { deps: 'year' } })
  const [searchText, setSearchText] = useState('')
  const selectedModel = models.find(({ id }) => id === modelId)
  const suggestions = useMemo(
    () =>
      searchModels(models, searchText).map((model) => ({
        id: model.id,
        title: model.name,
        detail: formatYearRange(model),
      })),
    [models, searchText],
  )

  const updateModel = (nextModelId: string, nextSearchText: string): void => {
    onChange(nextModelId)
    setSearchText(nextSearchText)
  }

  return (
    <>
      <AutocompleteInput
        ref={ref}
        label={translateText('car.model')}
        placeholder={translateText('carEditor.modelPlaceholder')}
        emptyText={translateText('models.noMatch')}
        errorMessage={error?.message}
        text={selectedModel?.name ?? searchText}
        suggestions={suggestions}
        onChangeText={(text) => updateModel('', text)}
        onSelect={({ id }) => updateModel(id, '')}
      />
      <TextField
        control={control}
        name="year"
        label={translateText('car.year')}
        hint={selectedModel && translateText('carEditor.yearHint', { years: formatYearRange(selectedModel) })}
        inputMode="numeric"
      />
      <SegmentedField
        control={control}
        name="transmission"
        label={translateText('car.gearbox')}
        segments={GEARBOX_SEGMENTS}
      />
    </>
  )
}

export default ModelFields
