import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import CarForm from '../components/garage/CarForm'
import FallbackScreen from '../components/layout/FallbackScreen'
import FormScreen from '../components/layout/FormScreen'
import { useHeaderTitle } from '../hooks/useHeaderTitle'
import { useOwnCar } from '../hooks/useOwnCar'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'
import * as CatalogueService from '../services/CatalogueService'

/** Adds or edits one of the member's cars. */
const CarEditorScreen = ({ route }: ScreenProps<'CarEditor'>): ReactElement => {
  const { carId } = route.params
  const modelsQuery = useQuery(CatalogueService.modelsQuery)
  const { car, carsQuery } = useOwnCar(carId)
  useHeaderTitle(carId && translateText('carEditor.editTitle'))

  if (!modelsQuery.data) {
    return <FallbackScreen query={modelsQuery} />
  }
  if (carId && !car) {
    return <FallbackScreen query={carsQuery} />
  }
  return (
    <FormScreen>
      <CarForm key={carId} car={car} models={modelsQuery.data} />
    </FormScreen>
  )
}

export default CarEditorScreen
