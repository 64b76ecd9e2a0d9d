import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import FallbackScreen from '../components/layout/FallbackScreen'
import FormScreen from '../components/layout/FormScreen'
import ServiceRecordForm from '../components/serviceHistory/ServiceRecordForm'
import { useHeaderTitle } from '../hooks/useHeaderTitle'
import { translateText } from '../lang/i18n'
import type { ScreenProps } from '../navigation/types'
import * as ServiceRecordService from '../services/ServiceRecordService'

/** Adds or edits a service record. */
const ServiceRecordEditorScreen = ({ route }: ScreenProps<'ServiceRecordEditor'>): ReactElement => {
  const { carId, recordId } = route.params
  const query = useQuery(ServiceRecordService.buildRecordsQuery(carId))
  const record = query.data?.find(({ id }) => id === recordId)
  useHeaderTitle(recordId && translateText('recordEditor.editTitle'))
  if (recordId && !record) {
    return <FallbackScreen query={query} />
  }

  return (
    <FormScreen>
      <ServiceRecordForm carId={carId} record={record} />
    </FormScreen>
  )
}

export default ServiceRecordEditorScreen
