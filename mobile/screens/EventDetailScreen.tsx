import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import AppText from '../components/common/AppText'
import Caption from '../components/common/Caption'
import Column from '../components/common/Column'
import FactTable from '../components/common/FactTable'
import AddToCalendarButton from '../components/events/AddToCalendarButton'
import FallbackScreen from '../components/layout/FallbackScreen'
import ScrollScreen from '../components/layout/ScrollScreen'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'
import * as EventService from '../services/EventService'
import { formatEventAddress, formatEventTime } from '../utils/eventFormat'

/** One event, in UK time. */
const EventDetailScreen = ({ route }: ScreenProps<'EventDetail'>): ReactElement => {
  const query = useQuery(EventService.eventsQuery)
  const event = query.data?.find(({ id }) => id === route.params.eventId)
  if (!event) {
    return <FallbackScreen query={query} />
  }

  return (
    <ScrollScreen>
      <AppText role="heading" variant="title">
        {event.title}
      </AppText>
      <Column gap="sm">
        <FactTable
          facts={[
            ['events.starts', formatEventTime(event.startsAt)],
            ['events.ends', formatEventTime(event.endsAt)],
            ['events.venue', formatEventAddress(event)],
          ]}
        />
        <Caption>{translateText('events.ukTime')}</Caption>
      </Column>
      <AddToCalendarButton event={event} />
      <AppText selectable>{event.description}</AppText>
    </ScrollScreen>
  )
}

export default EventDetailScreen
