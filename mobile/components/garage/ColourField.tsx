import type { Model } from '@teledial/domain'
import { type ReactElement, useMemo, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { translateText } from '../../lang/i18n'
import type { CarFormValues } from '../../utils/carForm'
import { formatColourLabel } from '../../utils/modelFormat'
import { matchesSearch } from '../../utils/textFormat'
import AutocompleteInput from '../forms/AutocompleteInput'

interface ColourFieldProps {
  models: Model[]
}

/** The car form's colour, picked from the chosen model's colours or typed freely. */
const ColourField = ({ models }: ColourFieldProps): ReactElement => {
  const modelId = useWatch<CarFormValues, 'modelId'>({ name: 'modelId' })
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<CarFormValues, 'colourText'>({ name: 'colourText' })
  const [searchText, setSearchText] = useState('')
  const suggestions = useMemo(
    () =>
      (models.find(({ id }) => id === modelId)?.colours ?? [])
        .map((colour) => ({ id: colour.id, title: formatColourLabel(colour), colourHex: colour.hex }))
        .filter(({ title }) => matchesSearch(title, searchText)),
    [models, modelId, searchText],
  )

  const updateColour = (colourText: string, nextSearchText: string): void => {
    onChange(colourText)
    setSearchText(nextSearchText)
  }

  return (
    <AutocompleteInput
      ref={ref}
      label={translateText('carEditor.colour')}
      placeholder={translateText('carEditor.colourPlaceholder')}
      emptyText={translateText('carEditor.ownColour')}
      errorMessage={error?.message}
      text={value ?? ''}
      suggestions={suggestions}
      onChangeText={(text) => updateColour(text, text)}
      onSelect={({ title }) => updateColour(title ?? '', '')}
    />
  )
}

export default ColourField
