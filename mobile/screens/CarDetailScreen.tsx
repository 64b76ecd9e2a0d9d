import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import BuyerTools from '../components/cars/BuyerTools'
import CarCover from '../components/cars/CarCover'
import ListingPanel from '../components/cars/ListingPanel'
import ModerationActions from '../components/cars/ModerationActions'
import PerformancePanel from '../components/cars/PerformancePanel'
import TextSection from '../components/cars/TextSection'
import Card from '../components/common/Card'
import FactTable from '../components/common/FactTable'
import HiddenNotice from '../components/garage/HiddenNotice'
import OwnerActions from '../components/garage/OwnerActions'
import FallbackScreen from '../components/layout/FallbackScreen'
import FullBleed from '../components/layout/FullBleed'
import ScrollScreen from '../components/layout/ScrollScreen'
import PhotoCarousel from '../components/photos/PhotoCarousel'
import { useHeaderTitle } from '../hooks/useHeaderTitle'
import { useModels } from '../hooks/useModels'
import { useProfile } from '../hooks/useProfile'
import { useRefreshControl } from '../hooks/useRefreshControl'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'
import * as GalleryService from '../services/GalleryService'
import { describeCar } from '../utils/carFormat'

/** One car with its photos, listing and factory figures. */
const CarDetailScreen = ({ route }: ScreenProps<'CarDetail'>): ReactElement => {
  const query = useQuery(GalleryService.buildCarDetailQuery(route.params.carId))
  const refreshControl = useRefreshControl(query.refetch)
  const models = useModels()
  const profile = useProfile()
  const car = query.data
  const description = car && describeCar(car, models)
  useHeaderTitle(description?.title)
  if (!car || !description) {
    return <FallbackScreen query={query} />
  }

  const isOwner = car.owner.id === profile?.id
  return (
    <ScrollScreen refreshControl={refreshControl}>
      <FullBleed>
        {car.photos.length > 0 ? <PhotoCarousel photos={car.photos} /> : <CarCover description={description} />}
      </FullBleed>
      {car.hidden && <HiddenNotice subject="car" />}
      {isOwner && (
        <Card isPadded={false}>
          <OwnerActions carId={car.id} carTitle={description.title} listing={car.listing} />
        </Card>
      )}
      {car.listing && <ListingPanel listing={car.listing} />}
      <FactTable
        facts={[
          ['car.model', description.modelName],
          ['car.year', String(car.year)],
          ['car.gearbox', description.gearbox],
          ['car.colour', description.colourName],
          ['car.mileage', description.mileage],
          ['car.owner', car.owner.displayName],
        ]}
      />
      <TextSection title={translateText('car.description')} text={car.listing?.description} />
      <TextSection title={translateText('car.notes')} text={car.notes} />
      <PerformancePanel car={car} isOwner={isOwner} />
      {!isOwner && car.listing && <BuyerTools car={car} />}
      {!isOwner && <ModerationActions car={car} />}
    </ScrollScreen>
  )
}

export default CarDetailScreen
