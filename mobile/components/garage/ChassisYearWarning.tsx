import { findChassisYearMismatch, yearSchema } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { translateText } from '../../lang/i18n'
import type { CarFormValues } from '../../utils/carForm'
import Notice from '../common/Notice'

/** Warns, without blocking Save, when the car form's chassis number is for another model year. */
const ChassisYearWarning = (): ReactElement | null => {
  const [chassisNo, yearText] = useWatch<CarFormValues, ['chassisNo', 'year']>({ name: ['chassisNo', 'year'] })
  const { data: year } = yearSchema.safeParse(yearText)
  const chassisYear = chassisNo && year && findChassisYearMismatch(chassisNo, year)

  return chassisYear ? <Notice message={translateText('carEditor.chassisYearMismatch', { chassisYear, year })} /> : null
}

export default ChassisYearWarning
