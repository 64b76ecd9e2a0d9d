import moment from 'moment'

export const UK_TIME_ZONE = 'Europe/London'
export const ISO_DATE_FORMAT = 'YYYY-MM-DD'

const ukHourFormat = new Intl.DateTimeFormat('en-GB', { timeZone: UK_TIME_ZONE, hour: 'numeric', hour12: false })

/** Returns `instant` as a moment with the UK's UTC offset at that instant, whatever the device's time zone. */
export const convertToUkTime = (instant: Date | string): moment.Moment => {
  const date = new Date(instant)
  const ukHour = parseInt(ukHourFormat.format(date), 10)
  // The UK offset is 0 or 1 hour. Comparing modulo 12 also holds where the device forces a 12-hour clock.
  const isSummerTime = ukHour % 12 !== date.getUTCHours() % 12
  return moment(date).utcOffset(isSummerTime ? '+01:00' : '+00:00')
}

/** Returns the current calendar date in the UK in `YYYY-MM-DD` form. */
export const getUkDate = (): string => convertToUkTime(new Date()).format(ISO_DATE_FORMAT)

/** Formats an instant, or a `YYYY-MM-DD` date, as the UK date "7 January 2027". */
export const formatUkDate = (instant: Date | string): string => convertToUkTime(instant).format('D MMMM YYYY')
