import type { ReactElement } from 'react'
import HiddenNotice from '../components/garage/HiddenNotice'
import ListingForm from '../components/garage/ListingForm'
import FallbackScreen from '../components/layout/FallbackScreen'
import FormScreen from '../components/layout/FormScreen'
import { useOwnCar } from '../hooks/useOwnCar'
import type { ScreenProps } from '../navigation/types'

/** Puts one of the member's cars up for sale, or manages its listing. */
const ListingEditorScreen = ({ route }: ScreenProps<'ListingEditor'>): ReactElement => {
  const { car, carsQuery } = useOwnCar(route.params.carId)
  if (!car) {
    return <FallbackScreen query={carsQuery} />
  }

  return (
    <FormScreen>
      {car.hidden && <HiddenNotice subject="car" />}
      {car.listing?.status === 'hidden' ? <HiddenNotice subject="listing" /> : <ListingForm car={car} />}
    </FormScreen>
  )
}

export default ListingEditorScreen
