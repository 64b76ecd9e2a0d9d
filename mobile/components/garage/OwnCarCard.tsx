import { useNavigation } from '@react-navigation/native'
import type { OwnCar } from '@teledial/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { useModels } from '../../hooks/useModels'
import { translateText } from '../../lang/i18n'
import { describeCar } from '../../utils/carFormat'
import CarCover from '../cars/CarCover'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Column from '../common/Column'
import Pill from '../common/Pill'
import Row from '../common/Row'
import RowGroup from '../common/RowGroup'
import Touchable from '../common/Touchable'
import DueReminderPill from '../serviceHistory/DueReminderPill'
import ListingStatusPill from './ListingStatusPill'
import OwnerActions from './OwnerActions'

interface OwnCarCardProps {
  car: OwnCar
}

/** One of the member's cars, with its status and actions. */
const OwnCarCard = ({ car }: OwnCarCardProps): ReactElement => {
  const navigation = useNavigation()
  const description = describeCar(car, useModels())

  return (
    <RowGroup>
      <Touchable onPress={() => navigation.navigate('CarDetail', { carId: car.id })} style={styles.summary}>
        <View style={styles.thumbnail}>
          <CarCover photoUrl={car.photos[0]?.thumbnailUrl} description={description} />
        </View>
        <Column isFlexible>
          <AppText variant="strong">{description.title}</AppText>
          {description.summary !== '' && <Caption>{description.summary}</Caption>}
          <Row canWrap gap="xs">
            {car.listing && <ListingStatusPill status={car.listing.status} />}
            {!car.isPublic && <Pill label={translateText('garage.private')} />}
            {car.hidden && <Pill tone="warning" label={translateText('garage.hidden')} />}
            <DueReminderPill car={car} />
          </Row>
        </Column>
      </Touchable>
      <OwnerActions carId={car.id} carTitle={description.title} listing={car.listing} />
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: '34%', overflow: 'hidden', borderRadius: 6 },
})

export default OwnCarCard
