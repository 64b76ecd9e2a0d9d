import type { OwnCar } from '@teledial/domain'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../config/theme.config'
import { useModels } from '../../hooks/useModels'
import { describeCar } from '../../utils/carFormat'
import CarCover from '../cars/CarCover'
import AppText from '../common/AppText'
import Caption from '../common/Caption'
import Column from '../common/Column'
import Row from '../common/Row'

interface CarSummaryProps {
  car: OwnCar
  /** The status pills. */
  children: ReactNode
}

/** The thumbnail, title and status of one of the member's cars. */
const CarSummary = ({ car, children }: CarSummaryProps): ReactElement => {
  const description = describeCar(car, useModels())
  return (
    <View style={styles.summary}>
      <View style={styles.thumbnail}>
        <CarCover photoUrl={car.photos[0]?.thumbnailUrl} description={description} />
      </View>
      <Column isFlexible>
        <AppText variant="strong">{description.title}</AppText>
        {description.summary !== '' && <Caption>{description.summary}</Caption>}
        <Row canWrap gap="xs">
          {children}
        </Row>
      </Column>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  thumbnail: { width: '34%', overflow: 'hidden', borderRadius: 6 },
})

export default CarSummary
