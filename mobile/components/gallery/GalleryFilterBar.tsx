import { formatPounds, listYears, TRANSMISSIONS } from '@teledial/domain'
import type { ReactElement } from 'react'
import { useModels } from '../../hooks/useModels'
import { translateText } from '../../lang/i18n'
import {
  hasGalleryFilters,
  replaceGalleryFilters,
  updateGalleryFilters,
  useGalleryFilterStore,
} from '../../stores/galleryFilterStore'
import ActionButton from '../common/ActionButton'
import ChoiceChip from '../common/ChoiceChip'
import Row from '../common/Row'
import FilterChip from './FilterChip'

const PRICE_OPTIONS = [10_000, 15_000, 20_000, 25_000, 30_000, 40_000, 50_000, 75_000, 100_000].map((value) => ({
  value,
  label: translateText('gallery.upTo', { price: formatPounds(value) }),
}))

const GEARBOX_OPTIONS = TRANSMISSIONS.map((value) => ({ value, label: translateText(`gearbox.${value}`) }))

/** The gallery's filters. */
const GalleryFilterBar = (): ReactElement => {
  const filters = useGalleryFilterStore()
  const models = useModels() ?? []

  const listModelYears = (modelId: string | undefined): number[] => {
    const years = models.filter(({ id }) => !modelId || id === modelId).flatMap(listYears)
    return [...new Set(years)].sort()
  }

  const selectModel = (modelId: string | undefined): void =>
    updateGalleryFilters({ modelId, year: listModelYears(modelId).find((year) => year === filters.year) })

  return (
    <Row canWrap>
      <ChoiceChip
        icon={filters.forSale ? 'check' : 'tag-outline'}
        label={translateText('gallery.forSaleOnly')}
        isSelected={Boolean(filters.forSale)}
        onPress={() => updateGalleryFilters({ forSale: filters.forSale ? undefined : true })}
      />
      <FilterChip
        label={translateText('car.model')}
        options={models.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.modelId}
        onChange={selectModel}
      />
      <FilterChip
        label={translateText('gallery.year')}
        options={listModelYears(filters.modelId).map((year) => ({ value: year, label: String(year) }))}
        value={filters.year}
        onChange={(year) => updateGalleryFilters({ year })}
      />
      <FilterChip
        label={translateText('car.gearbox')}
        options={GEARBOX_OPTIONS}
        value={filters.transmission}
        onChange={(transmission) => updateGalleryFilters({ transmission })}
      />
      <FilterChip
        label={translateText('gallery.maxPrice')}
        options={PRICE_OPTIONS}
        value={filters.maxPriceGbp}
        onChange={(maxPriceGbp) => updateGalleryFilters({ maxPriceGbp })}
      />
      {hasGalleryFilters(filters) && (
        <ActionButton variant="text" label={translateText('gallery.clear')} onPress={() => replaceGalleryFilters({})} />
      )}
    </Row>
  )
}

export default GalleryFilterBar
