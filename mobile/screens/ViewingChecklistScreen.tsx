import { buildViewingChecklist } from '@teledial/domain'
import type { ReactElement } from 'react'
import Caption from '../components/common/Caption'
import Section from '../components/common/Section'
import FormScreen from '../components/layout/FormScreen'
import ChecklistItemCard from '../components/viewings/ChecklistItemCard'
import ViewingActions from '../components/viewings/ViewingActions'
import ViewingCard from '../components/viewings/ViewingCard'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'
import { getCheckEntry, useViewing } from '../stores/viewingStore'

/** The checklist of one viewing, kept on the device. */
const ViewingChecklistScreen = ({ route }: ScreenProps<'ViewingChecklist'>): ReactElement | null => {
  const viewing = useViewing(route.params.viewingId)
  if (!viewing) {
    return null
  }

  return (
    <FormScreen>
      <ViewingCard viewing={viewing} />
      <ViewingActions viewing={viewing} />
      <Caption>{translateText('viewings.footnote')}</Caption>
      {buildViewingChecklist(viewing).map((section) => (
        <Section key={section.title} title={section.title}>
          {section.items.map(({ id, title, reason }) => (
            <ChecklistItemCard
              key={id}
              viewingId={viewing.id}
              itemId={id}
              title={title}
              reason={reason}
              entry={getCheckEntry(viewing, id)}
            />
          ))}
        </Section>
      ))}
    </FormScreen>
  )
}

export default ViewingChecklistScreen
