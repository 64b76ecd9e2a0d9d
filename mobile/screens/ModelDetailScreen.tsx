import { useQuery } from '@tanstack/react-query'
import { formatNumber } from '@teledial/domain'
import type { ReactElement } from 'react'
import ModelPerformance from '../components/catalogue/ModelPerformance'
import PaintPreview from '../components/catalogue/PaintPreview'
import RelatedArticles from '../components/catalogue/RelatedArticles'
import BulletList from '../components/common/BulletList'
import FactTable from '../components/common/FactTable'
import ListRow from '../components/common/ListRow'
import RowGroup from '../components/common/RowGroup'
import Section from '../components/common/Section'
import FallbackScreen from '../components/layout/FallbackScreen'
import ScrollScreen from '../components/layout/ScrollScreen'
import { useHeaderTitle } from '../hooks/useHeaderTitle'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'
import * as CatalogueService from '../services/CatalogueService'
import { replaceGalleryFilters } from '../stores/galleryFilterStore'
import { listSpecificationFacts } from '../utils/modelFormat'

/** A model's colours, specification and related content. */
const ModelDetailScreen = ({ navigation, route }: ScreenProps<'ModelDetail'>): ReactElement => {
  const { modelId } = route.params
  const query = useQuery(CatalogueService.modelsQuery)
  const model = query.data?.find(({ id }) => id === modelId)
  useHeaderTitle(model?.name)
  if (!model) {
    return <FallbackScreen query={query} />
  }

  const openFilteredGallery = (): void => {
    replaceGalleryFilters({ modelId })
    navigation.popTo('Tabs', { screen: 'Gallery' })
  }

  return (
    <ScrollScreen>
      <PaintPreview model={model} />
      <RowGroup>
        <ListRow
          icon="image-outline"
          title={translateText('models.communityCars', { count: model.carCount, total: formatNumber(model.carCount) })}
          onPress={openFilteredGallery}
        />
        <ListRow
          icon="clipboard-check-outline"
          title={translateText('viewings.start')}
          onPress={() => navigation.navigate('ViewingEditor', { modelId })}
        />
      </RowGroup>
      <Section title={translateText('specification.title')}>
        <FactTable facts={listSpecificationFacts(model)} />
      </Section>
      {model.performanceRecords.length > 0 && <ModelPerformance records={model.performanceRecords} />}
      {model.notes.length > 0 && (
        <Section title={translateText('models.notes')}>
          <BulletList sentences={model.notes} />
        </Section>
      )}
      <RelatedArticles modelId={modelId} />
    </ScrollScreen>
  )
}

export default ModelDetailScreen
