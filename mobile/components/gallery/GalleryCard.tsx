import { useNavigation } from '@react-navigation/native'
import type { GalleryCar, Model } from '@teledial/domain'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { describeCar } from '../../utils/carFormat'
import CarCover from '../cars/CarCover'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Card from '../common/Card'
import SaleRibbon from './SaleRibbon'

interface GalleryCardProps {
  car: GalleryCar
  models: Model[] | undefined
}

/** A car in the gallery. */
const GalleryCard = ({ car, models }: GalleryCardProps): ReactElement => {
  const navigation = useNavigation()
  const description = describeCar(car, models)

  return (
    <Card isPadded={false} onPress={() => navigation.navigate('CarDetail', { carId: car.id })}>
      <CarCover photoUrl={car.coverPhoto?.mediumUrl} description={description} />
      <View style={styles.caption}>
        <AppText variant="heading">{description.title}</AppText>
        {description.summary !== '' && <Caption>{description.summary}</Caption>}
      </View>
      {car.listing && <SaleRibbon priceGbp={car.listing.priceGbp} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  caption: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
})

export default memo(GalleryCard)
