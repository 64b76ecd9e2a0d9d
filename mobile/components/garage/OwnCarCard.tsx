import { useNavigation } from '@react-navigation/native'
import type { OwnCar } from '@teledial/domain'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { useModels } from '../../hooks/useModels'
import { translateText } from '../../lang/i18n'
import { describeCar } from '../../utils/carFormat'
import Pill from '../common/Pill'
import RowGroup from '../common/RowGroup'
import Touchable from '../common/Touchable'
import DueReminderPill from '../serviceHistory/DueReminderPill'
import CarSummary from './CarSummary'
import ListingStatusPill from './ListingStatusPill'
import OwnerActions from './OwnerActions'

interface OwnCarCardProps {
  car: OwnCar
}

/** One of the member's cars, with its status and actions. */
const OwnCarCard = ({ car }: OwnCarCardProps): ReactElement => {
  const navigation = useNavigation()
  const { title } = describeCar(car, useModels())

  return (
    <RowGroup>
      <Touchable onPress={() => navigation.navigate('CarDetail', { carId: car.id })} style={styles.summary}>
        <CarSummary car={car}>
          {car.listing && <ListingStatusPill status={car.listing.status} />}
          {!car.isPublic && <Pill label={translateText('garage.private')} />}
          {car.hidden && <Pill tone="warning" label={translateText('garage.hidden')} />}
          <DueReminderPill car={car} />
        </CarSummary>
      </Touchable>
      <OwnerActions carId={car.id} carTitle={title} listing={car.listing} />
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.md },
})

export default OwnCarCard
