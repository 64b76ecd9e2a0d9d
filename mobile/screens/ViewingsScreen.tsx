import type { ReactElement } from 'react'
import ActionButton from '../components/common/ActionButton'
import EmptyState from '../components/common/EmptyState'
import ScrollScreen from '../components/layout/ScrollScreen'
import ViewingCard from '../components/viewings/ViewingCard'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'
import { useViewingStore } from '../stores/viewingStore'

/** The viewings kept on this device. */
const ViewingsScreen = ({ navigation }: ScreenProps<'Viewings'>): ReactElement => {
  const viewings = useViewingStore((state) => state.viewings)
  return (
    <ScrollScreen>
      <ActionButton
        icon="plus"
        label={translateText('viewings.start')}
        onPress={() => navigation.navigate('ViewingEditor', {})}
      />
      {viewings.map((viewing) => (
        <ViewingCard
          key={viewing.id}
          viewing={viewing}
          onPress={() => navigation.navigate('ViewingChecklist', { viewingId: viewing.id })}
        />
      ))}
      {viewings.length === 0 && (
        <EmptyState
          icon="clipboard-check-outline"
          title={translateText('viewings.empty')}
          message={translateText('viewings.emptyHint')}
        />
      )}
    </ScrollScreen>
  )
}

export default ViewingsScreen
