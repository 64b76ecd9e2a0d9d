import { type ClubEvent, convertToUkTime } from '@teledial/domain'

/** Formats an instant as "Sunday 28 March 2027, 09:30" in UK time. */
export const formatEventTime = (instant: string): string => convertToUkTime(instant).format('dddd D MMMM YYYY, HH:mm')

/** Formats an event's UK dates for a list, with its hours when it lasts one day. */
export const formatEventDates = ({ startsAt, endsAt }: ClubEvent): string => {
  const start = convertToUkTime(startsAt)
  const end = convertToUkTime(endsAt)
  const endDate = end.format('ddd D MMM YYYY')
  return start.format('ddd D MMM YYYY') === endDate
    ? `${endDate}\n${start.format('HH:mm')}–${end.format('HH:mm')}`
    : `${start.format('ddd D MMM')} – ${endDate}`
}

/** Formats the venue, town and postcode area in one line. */
export const formatEventAddress = ({ venueName, town, postcodeArea }: ClubEvent): string =>
  `${venueName}, ${town} ${postcodeArea}`
