import { useQuery } from '@tanstack/react-query'
import { calculateDueItems, getUkDate, type OwnCar } from '@teledial/domain'
import type { ReactElement } from 'react'
import { translateText } from '../../lang/i18n'
import * as ServiceRecordService from '../../services/ServiceRecordService'
import Pill from '../common/Pill'

interface DueReminderPillProps {
  car: OwnCar
}

/** Counts a car's jobs that are overdue or due soon, if there are any. */
const DueReminderPill = ({ car }: DueReminderPillProps): ReactElement | null => {
  const { data: records = [] } = useQuery(ServiceRecordService.buildRecordsQuery(car.id))
  const dueItems = calculateDueItems(car, records, getUkDate())
  const count = dueItems.filter(({ status }) => status === 'overdue' || status === 'dueSoon').length

  return count === 0 ? null : <Pill tone="warning" label={translateText('due.jobCount', { count })} />
}

export default DueReminderPill
