import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useMemberGate } from '../../hooks/useMemberGate'
import { translateText } from '../../lang/i18n'
import { hasGalleryFilters, replaceGalleryFilters, useGalleryFilterStore } from '../../stores/galleryFilterStore'
import EmptyState from '../common/EmptyState'

/** Explains an empty gallery in terms of the current filters. */
const GalleryEmptyState = (): ReactElement => {
  const navigation = useNavigation()
  const runAsMember = useMemberGate()
  const filters = useGalleryFilterStore()

  if (!hasGalleryFilters(filters)) {
    return (
      <EmptyState
        icon="image-outline"
        title={translateText('gallery.empty')}
        message={translateText('gallery.emptyHint')}
        action={{
          label: translateText('garage.addCar'),
          requiresNetwork: true,
          onPress: () => runAsMember(() => navigation.navigate('CarEditor', {})),
        }}
      />
    )
  }

  const isSaleSearch = Boolean(filters.forSale || filters.maxPriceGbp)
  return (
    <EmptyState
      icon={isSaleSearch ? 'tag-outline' : 'filter-outline'}
      title={translateText(isSaleSearch ? 'gallery.noneForSale' : 'gallery.noMatch')}
      message={translateText(isSaleSearch ? 'gallery.noneForSaleHint' : 'gallery.noMatchHint')}
      action={{ label: translateText('gallery.showAll'), onPress: () => replaceGalleryFilters({}) }}
    />
  )
}

export default GalleryEmptyState
