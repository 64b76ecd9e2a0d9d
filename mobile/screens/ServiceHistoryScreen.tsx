import { useQuery } from '@tanstack/react-query'
import { calculateDueItems, getUkDate, type ServiceRecord } from '@teledial/domain'
import type { ReactElement } from 'react'
import type { ListRenderItem } from 'react-native'
import ActionButton from '../components/common/ActionButton'
import AppText from '../components/common/AppText'
import Caption from '../components/common/Caption'
import Column from '../components/common/Column'
import EmptyState from '../components/common/EmptyState'
import Row from '../components/common/Row'
import Section from '../components/common/Section'
import FallbackScreen from '../components/layout/FallbackScreen'
import ListScreen from '../components/layout/ListScreen'
import DueList from '../components/serviceHistory/DueList'
import ServiceRecordCard from '../components/serviceHistory/ServiceRecordCard'
import ShareHistoryButton from '../components/serviceHistory/ShareHistoryButton'
import { useModels } from '../hooks/useModels'
import { useOwnCar } from '../hooks/useOwnCar'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'
import * as ServiceRecordService from '../services/ServiceRecordService'
import { describeCar } from '../utils/carFormat'
import { joinDetails } from '../utils/textFormat'

const renderRecord: ListRenderItem<ServiceRecord> = ({ item }) => <ServiceRecordCard record={item} />

/** A car's private service history and what is due. */
const ServiceHistoryScreen = ({ navigation, route }: ScreenProps<'ServiceHistory'>): ReactElement => {
  const { carId } = route.params
  const models = useModels()
  const { car, carsQuery } = useOwnCar(carId)
  const query = useQuery(ServiceRecordService.buildRecordsQuery(carId))
  const records = query.data
  if (!car) {
    return <FallbackScreen query={carsQuery} />
  }

  const description = describeCar(car, models)
  const header = records && (
    <Column gap="lg">
      <Column>
        <AppText variant="title">{description.title}</AppText>
        <Caption>{joinDetails(description.mileage, translateText('history.private'))}</Caption>
      </Column>
      <Row canWrap>
        <ActionButton
          icon="plus"
          label={translateText('history.addRecord')}
          requiresNetwork
          canGrow
          onPress={() => navigation.navigate('ServiceRecordEditor', { carId })}
        />
        {records.length > 0 && <ShareHistoryButton description={description} records={records} />}
      </Row>
      <DueList items={calculateDueItems(car, records, getUkDate())} />
      {records.length > 0 && <Section title={translateText('history.recordCount', { count: records.length })} />}
    </Column>
  )

  return (
    <ListScreen
      query={query}
      data={records}
      renderItem={renderRecord}
      hasAdvert={false}
      ListHeaderComponent={header}
      emptyState={
        <EmptyState
          icon="wrench-outline"
          title={translateText('history.empty')}
          message={translateText('history.emptyHint')}
        />
      }
    />
  )
}

export default ServiceHistoryScreen
