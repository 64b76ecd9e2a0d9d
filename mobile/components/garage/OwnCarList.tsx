import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useMemberGate } from '../../hooks/useMemberGate'
import { translateText } from '../../lang/i18n'
import * as GarageService from '../../services/GarageService'
import ActionButton from '../common/ActionButton'
import Card from '../common/Card'
import EmptyState from '../common/EmptyState'
import QueryFallback from '../common/QueryFallback'
import Section from '../common/Section'
import OwnCarCard from './OwnCarCard'

/** The "My cars" section of Me. */
const OwnCarList = (): ReactElement => {
  const navigation = useNavigation()
  const runAsMember = useMemberGate()
  const query = useQuery(GarageService.ownCarsQuery)

  return (
    <Section title={translateText('garage.title')}>
      {query.data ? query.data.map((car) => <OwnCarCard key={car.id} car={car} />) : <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <Card isPadded={false}>
          <EmptyState
            icon="garage-variant"
            title={translateText('garage.empty')}
            message={translateText('garage.emptyHint')}
          />
        </Card>
      )}
      <ActionButton
        icon="plus"
        label={translateText('garage.addCar')}
        requiresNetwork
        onPress={() => runAsMember(() => navigation.navigate('CarEditor', {}))}
      />
    </Section>
  )
}

export default OwnCarList
