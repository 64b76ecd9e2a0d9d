import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import AppText from '../components/common/AppText'
import FallbackScreen from '../components/layout/FallbackScreen'
import FormScreen from '../components/layout/FormScreen'
import ViewingForm from '../components/viewings/ViewingForm'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'
import * as CatalogueService from '../services/CatalogueService'
import { createViewing, updateViewingDetails, type ViewingDetails } from '../stores/viewingStore'

/** Starts a viewing, or corrects the car of an existing one. */
const ViewingEditorScreen = ({ navigation, route }: ScreenProps<'ViewingEditor'>): ReactElement => {
  const { viewingId } = route.params
  const query = useQuery(CatalogueService.modelsQuery)
  if (!query.data) {
    return <FallbackScreen query={query} />
  }

  const saveViewing = (details: ViewingDetails): void => {
    if (viewingId) {
      updateViewingDetails(viewingId, details)
    } else {
      navigation.navigate('ViewingChecklist', { viewingId: createViewing(details) })
    }
  }

  return (
    <FormScreen>
      <AppText>{translateText('viewings.introduction')}</AppText>
      <ViewingForm
        models={query.data}
        initialValues={route.params}
        submitLabel={translateText(viewingId ? 'common.save' : 'viewings.openChecklist')}
        onSubmit={saveViewing}
      />
    </FormScreen>
  )
}

export default ViewingEditorScreen
