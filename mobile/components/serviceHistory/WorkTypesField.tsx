import { WORK_TYPES, type WorkType } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { translateText } from '../../lang/i18n'
import ChoiceChip from '../common/ChoiceChip'
import Row from '../common/Row'
import Field from '../forms/Field'

/** The service record form's work types, any number of which can be selected. */
const WorkTypesField = (): ReactElement => {
  const { field, fieldState } = useController<{ workTypes: WorkType[] }, 'workTypes'>({ name: 'workTypes' })
  const selectedTypes = field.value

  const toggleWorkType = (workType: WorkType): void =>
    field.onChange(
      selectedTypes.includes(workType)
        ? selectedTypes.filter((type) => type !== workType)
        : [...selectedTypes, workType],
    )

  return (
    <Field label={translateText('recordEditor.workTypes')} errorMessage={fieldState.error?.message}>
      <Row canWrap>
        {WORK_TYPES.map((workType) => (
          <ChoiceChip
            key={workType}
            label={translateText(`workType.${workType}`)}
            isSelected={selectedTypes.includes(workType)}
            onPress={() => toggleWorkType(workType)}
          />
        ))}
      </Row>
    </Field>
  )
}

export default WorkTypesField
