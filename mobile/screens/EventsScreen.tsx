import { useQuery } from '@tanstack/react-query'
import type { ClubEvent } from '@teledial/domain'
import type { ReactElement } from 'react'
import type { ListRenderItem } from 'react-native'
import EmptyState from '../components/common/EmptyState'
import EventCard from '../components/events/EventCard'
import ListScreen from '../components/layout/ListScreen'
import { translateText } from '../lang/i18n'
import * as EventService from '../services/EventService'

const renderEvent: ListRenderItem<ClubEvent> = ({ item }) => <EventCard event={item} />

// The cached list can be weeks old.
const isUpcoming = ({ endsAt }: ClubEvent): boolean => new Date(endsAt) > new Date()

/** The upcoming events. */
const EventsScreen = (): ReactElement => {
  const query = useQuery(EventService.eventsQuery)
  return (
    <ListScreen
      query={query}
      data={query.data?.filter(isUpcoming)}
      renderItem={renderEvent}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title={translateText('events.empty')}
          message={translateText('events.emptyHint')}
        />
      }
    />
  )
}

export default EventsScreen
