import { useNavigation } from '@react-navigation/native'
import type { CarDetail } from '@teledial/domain'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import PerformanceFigures from '../catalogue/PerformanceFigures'
import ActionButton from '../common/ActionButton'
import AppText from '../common/AppText'
import Card from '../common/Card'
import Section from '../common/Section'

interface PerformancePanelProps {
  car: CarDetail
  isOwner: boolean
}

/** The factory figures that match a car, with their market and source. */
const PerformancePanel = ({ car, isOwner }: PerformancePanelProps): ReactElement => {
  const navigation = useNavigation()
  const record = car.performanceRecord

  return (
    <Section title={translateText('performance.title')}>
      {record ? (
        <PerformanceFigures record={record} />
      ) : (
        <Card>
          <AppText color="textSecondary">{translateText('performance.noData')}</AppText>
          {isOwner && car.transmission === null && (
            <ActionButton
              variant="outlined"
              label={translateText('performance.addGearbox')}
              requiresNetwork
              onPress={() => navigation.navigate('CarEditor', { carId: car.id })}
            />
          )}
        </Card>
      )}
    </Section>
  )
}

export default PerformancePanel
