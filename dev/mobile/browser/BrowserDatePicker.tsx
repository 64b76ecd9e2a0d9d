import type { DatePickerProps } from '@teledial/mobile/gateways/NativeDatePicker'
import type { ReactElement } from 'react'

/** The browser's own date input. */
const BrowserDatePicker = ({ date, minimumDate, maximumDate, onChange }: DatePickerProps): ReactElement => (
  <input
    type="date"
    aria-label="Choose a date"
    defaultValue={date}
    min={minimumDate}
    max={maximumDate}
    onChange={({ target }) => target.value && onChange(target.value)}
    style={{ padding: 12, fontSize: 16 }}
  />
)

export default BrowserDatePicker
