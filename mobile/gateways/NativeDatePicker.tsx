import DateTimePicker from '@react-native-community/datetimepicker'
import { ISO_DATE_FORMAT } from '@teledial/domain'
import moment from 'moment'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'

/** Every date is a calendar date in `YYYY-MM-DD` form. */
export interface DatePickerProps {
  date: string
  minimumDate: string
  maximumDate: string
  onChange: (date: string) => void
  onClose: () => void
}

/** The platform's date picker: an inline calendar on iOS and a dialog on Android. */
const NativeDatePicker = ({ date, minimumDate, maximumDate, onChange, onClose }: DatePickerProps): ReactElement => (
  <DateTimePicker
    display={Platform.OS === 'ios' ? 'inline' : 'default'}
    value={moment(date).toDate()}
    minimumDate={moment(minimumDate).toDate()}
    maximumDate={moment(maximumDate).endOf('day').toDate()}
    onValueChange={(_event, selectedDate) => {
      // iOS also reports each turn of the month and year wheels, so its calendar stays open.
      if (Platform.OS === 'android') {
        onClose()
      }
      onChange(moment(selectedDate).format(ISO_DATE_FORMAT))
    }}
    onDismiss={onClose}
  />
)

export default NativeDatePicker
