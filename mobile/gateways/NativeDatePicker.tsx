import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { ISO_DATE_FORMAT } from '@teledial/domain'
import moment from 'moment'
import { type ReactElement, useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

/** Every date is a calendar date in `YYYY-MM-DD` form. */
export interface DatePickerProps {
  date: string
  minimumDate: string
  maximumDate: string
  onChange: (date: string) => void
  onClose: () => void
}

interface PickerOptions {
  value: Date
  minimumDate: Date
  maximumDate: Date
  onValueChange: (event: unknown, selectedDate: Date) => void
}

const buildPickerOptions = ({ date, minimumDate, maximumDate, onChange }: DatePickerProps): PickerOptions => ({
  value: moment(date).toDate(),
  minimumDate: moment(minimumDate).toDate(),
  maximumDate: moment(maximumDate).endOf('day').toDate(),
  onValueChange: (_event, selectedDate) => onChange(moment(selectedDate).format(ISO_DATE_FORMAT)),
})

/** An inline calendar. It stays open after a change, because each turn of its month and year wheels is one. */
const IosDatePicker = (props: DatePickerProps): ReactElement => (
  <DateTimePicker display="inline" {...buildPickerOptions(props)} />
)

/** A dialog that opens once. The library's component would reset the selected day whenever a callback prop changed. */
const AndroidDatePicker = (props: DatePickerProps): null => {
  const confirmDate = (date: string): void => {
    props.onClose()
    props.onChange(date)
  }
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions({ ...props, onChange: confirmDate }),
      onDismiss: props.onClose,
    }),
  )

  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss('date')
  }, [])
  return null
}

/** The platform's date picker. */
const NativeDatePicker = (props: DatePickerProps): ReactElement =>
  Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />

export default NativeDatePicker
