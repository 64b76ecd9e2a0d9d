import moment from 'moment'
import type { Transmission } from './catalogue'
import type { ServiceRecord } from './serviceRecord'
import { ISO_DATE_FORMAT } from './ukTime'

type DueWorkType = 'timingBelt' | 'oilChange' | 'brakeFluid' | 'flexPlateCheck' | 'mot'
export type DueStatus = 'noRecord' | 'ok' | 'dueSoon' | 'overdue'

export interface DueItem {
  workType: DueWorkType
  status: DueStatus
  intervalYears: number
  intervalMiles: number | null
  dueDate: string | null
  /** Null when the work has no mileage interval, or its latest record has no mileage. */
  dueMileage: number | null
}

type ServiceInterval = Pick<DueItem, 'workType' | 'intervalYears' | 'intervalMiles'>
type WorkRecord = Pick<ServiceRecord, 'serviceDate' | 'workTypes' | 'mileage'>

const DUE_SOON_DAYS = 30
const DUE_SOON_MILES = 1000

const SERVICE_INTERVALS: ServiceInterval[] = [
  { workType: 'timingBelt', intervalYears: 4, intervalMiles: 60_000 },
  { workType: 'oilChange', intervalYears: 1, intervalMiles: 12_000 },
  { workType: 'brakeFluid', intervalYears: 2, intervalMiles: null },
  { workType: 'flexPlateCheck', intervalYears: 1, intervalMiles: null },
  { workType: 'mot', intervalYears: 1, intervalMiles: null },
]

const compareLatestFirst = (first: WorkRecord, second: WorkRecord): number =>
  Date.parse(second.serviceDate) - Date.parse(first.serviceDate) || (second.mileage ?? -1) - (first.mileage ?? -1)

const getDueStatus = (remainingDays: number, remainingMiles: number): DueStatus => {
  if (remainingDays < 0 || remainingMiles < 0) {
    return 'overdue'
  }
  return remainingDays <= DUE_SOON_DAYS || remainingMiles <= DUE_SOON_MILES ? 'dueSoon' : 'ok'
}

const calculateDueItem = (
  interval: ServiceInterval,
  lastRecord: WorkRecord | undefined,
  current: { date: string; mileage: number },
): DueItem => {
  if (!lastRecord) {
    return { ...interval, status: 'noRecord', dueDate: null, dueMileage: null }
  }

  const { serviceDate, mileage } = lastRecord
  const dueDate = moment.utc(serviceDate).add(interval.intervalYears, 'years')
  const dueMileage = mileage === null || interval.intervalMiles === null ? null : mileage + interval.intervalMiles
  const remainingDays = dueDate.diff(moment.utc(current.date), 'days')
  const remainingMiles = dueMileage === null ? Infinity : dueMileage - current.mileage

  return {
    ...interval,
    status: getDueStatus(remainingDays, remainingMiles),
    dueDate: dueDate.format(ISO_DATE_FORMAT),
    dueMileage,
  }
}

/** Calculates when each routine job is next due, by date or mileage, as of the `YYYY-MM-DD` date `today`. */
export const calculateDueItems = (
  car: { transmission: Transmission | null; mileage: number | null },
  records: WorkRecord[],
  today: string,
): DueItem[] => {
  const sortedRecords = [...records].sort(compareLatestFirst)
  const mileage = records.reduce((maxMileage, record) => Math.max(maxMileage, record.mileage ?? 0), car.mileage ?? 0)
  const intervals = SERVICE_INTERVALS.filter(
    ({ workType }) => workType !== 'flexPlateCheck' || car.transmission !== 'manual',
  )

  return intervals.map((interval) => {
    const lastRecord = sortedRecords.find(({ workTypes }) => workTypes.includes(interval.workType))
    return calculateDueItem(interval, lastRecord, { date: today, mileage })
  })
}
