import { EARLIEST_SERVICE_DATE, formatUkDate, getUkDate } from '@teledial/domain'
import { type ReactElement, useState } from 'react'
import { useController } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { useGateways } from '../../context/GatewayContext'
import { translateText } from '../../lang/i18n'
import AppText from '../common/AppText'
import Icon from '../common/Icon'
import Touchable from '../common/Touchable'
import Field from '../forms/Field'
import { useInputStyles } from '../forms/inputStyles'

/** The service record form's date, which opens the platform's picker. */
const ServiceDateField = (): ReactElement => {
  const styles = useInputStyles()
  const { DatePicker } = useGateways()
  const { field, fieldState } = useController<{ serviceDate: string }>({ name: 'serviceDate' })
  const [isOpen, setIsOpen] = useState(false)
  const label = translateText('recordEditor.date')
  const formattedDate = formatUkDate(field.value)

  const togglePicker = (): void => {
    Keyboard.dismiss()
    setIsOpen(!isOpen)
  }

  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${formattedDate}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[styles.outline, styles.row]}
      >
        <AppText>{formattedDate}</AppText>
        <Icon name="calendar-outline" />
      </Touchable>
      {isOpen && (
        <DatePicker
          date={field.value}
          minimumDate={EARLIEST_SERVICE_DATE}
          maximumDate={getUkDate()}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  )
}

export default ServiceDateField
